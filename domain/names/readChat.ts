import { personKey } from '../givers/samePerson';
import type { Line } from '../pasted';
import { isItem } from './layout';
import { readList, type Reading } from './readList';
import { moneyIn, type Person } from './readPerson';
import { DECLINED, I_PAID, UNPAID } from './words';

type Message = { sender: string | undefined; lines: Line[] };

function messagesOf(lines: readonly Line[]): Message[] {
  const messages: Message[] = [];
  for (const line of lines) {
    if (line.sender || messages.length === 0) messages.push({ sender: line.sender, lines: [] });
    messages.at(-1)?.lines.push(line);
  }
  return messages;
}

const isCapitalised = ({ name }: Person) => /^\p{Lu}\S*(?:$| (?:\P{Ll}|d[aeo]s? |e ))/u.test(name);

function listIn({ lines }: Message): Reading | undefined {
  const reading = readList(lines);
  const { people } = reading;
  const isList = lines.some(isItem)
    ? people.length > 0
    : people.length > 2 && people.every(isCapitalised);
  return isList ? reading : undefined;
}

/** In a group, each person sends the list again with their name added. Others send only the rest. */
function merged(earlier: Person[], later: Person[]): Person[] {
  const names = new Set(later.map(({ name }) => personKey(name)));
  const missing = earlier.filter(({ name }) => !names.has(personKey(name)));
  return missing.length * 2 <= earlier.length ? later : [...missing, ...later];
}

/** Everyone who wrote, apart from those whose last word on it was no. */
function senders(messages: readonly Message[]): Reading {
  const people = new Map<string, Person>();
  const skipped: Line[] = [];
  for (const { sender, lines } of messages) {
    const words = lines.map(({ text, remark }) => `${text} ${remark ?? ''}`.trim()).join(' ');
    const name = sender?.replace(/[^\p{L}\p{M}\p{N}).]+$/u, '').replace(/^[^\p{L}\p{N}+(]+/u, '');
    const isQuestion = words.includes('?');
    if (!name || (DECLINED.test(words) && !isQuestion && !/ (?:mas|but) /.test(words))) {
      people.delete(name ?? '');
      skipped.push(...lines.map((line) => ({ ...line, raw: [name, line.raw].join(': ') })));
      continue;
    }
    const paid = I_PAID.test(words) && !UNPAID.test(words) && !isQuestion;
    const amount = paid && moneyIn(words).amount;
    people.set(name, {
      ...people.get(name),
      name,
      ...(paid && { paid }),
      ...(amount && { amount }),
    });
  }
  return { people: [...people.values()], skipped };
}

/** Messages copied from a chat: the list that they hold, or else the people who wrote them. */
export function readChat(lines: readonly Line[]): Reading {
  const messages = messagesOf(lines);
  const lists = messages.map(listIn);
  if (!lists.some(Boolean)) {
    const isOneSender = new Set(messages.map(({ sender }) => sender)).size === 1;
    const reading = isOneSender ? readList(lines) : undefined;
    const isList = reading && reading.people.length > 1 && reading.people.every(isCapitalised);
    return isList ? reading : senders(messages);
  }
  return {
    people: lists.reduce<Person[]>((all, list) => (list ? merged(all, list.people) : all), []),
    skipped: messages.flatMap((message, at) => lists[at]?.skipped ?? message.lines),
  };
}
