import type { firstAddress } from '../../links';
import { ProblemPage } from './ProblemPage';
import { ReplyPage } from './ReplyPage';

/** For an address that holds no list: a reply of either kind, or what is wrong with it. */
export function OtherPage({ fragment, read }: typeof firstAddress) {
  if (read.ok) {
    const content = read.value;
    if (content.kind === 'list') return null;
    if (content.kind === 'choices') return <ReplyPage {...content.choices} />;
    const { guest, giftNumber: number, giftName: name, amount } = content.reply;
    return <ReplyPage guest={guest} items={[{ gift: { number, name }, amount }]} />;
  }
  if (read.reason !== 'notALink') return <ProblemPage problem={read.reason} />;
  if (!fragment) return <ProblemPage problem="empty" />;
  // Whoever is on this page was sent one of our links, even if too little is left to tell.
  return <ProblemPage problem={'#eN'.startsWith(fragment) ? 'incomplete' : 'damaged'} />;
}
