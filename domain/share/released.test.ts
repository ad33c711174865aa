import release2 from '../../testing/released/links-2.json';
import release1 from '../../testing/released/links.json';
import { readLink } from '.';

// Links live on in people's chats. Each release adds a file, and no entry ever changes.
test.each([...release1, ...release2])(
  'opens a $content.kind link made by $release',
  ({ url, content }) => {
    expect(readLink(url)).toEqual({ ok: true, value: content });
  },
);
