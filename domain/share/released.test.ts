import links from '../../testing/released/links.json';
import { readLink } from '.';

// Links live on in people's chats. Add to this file at each release, and never change an entry.
test.each(links)('opens a $content.kind link made by $release', ({ url, content }) => {
  expect(readLink(url)).toEqual({ ok: true, value: content });
});
