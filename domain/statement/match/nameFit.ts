import { firstNamesFor, PARTICLES, setOf, soundOf, TITLES } from '../../givers/nameWords';
import type { Payer } from './payer';
import { wordsOf } from './words';

/** A contributor's name as the owner wrote it, without titles and remarks. */
export type Person = {
  words: string[];
  sounds: string[];
  /** The first names by which the bank might know them: both of a couple, or a nickname's. */
  aliases: string[];
  /** "Mãe do João" is not João, and "Ana e Léo" may pay from either account. */
  isIndirect: boolean;
};

/**
 * `full`: the name is the payer's. `close`: it may be, so nobody else is sure of that credit.
 * `first`: only the name that they go by agrees.
 */
export type Fit = 'full' | 'close' | 'first';

const RELATIONS = setOf(`
  mae pai mamae papai irma irmao mana mano sobrinha sobrinho sogra sogro cunhada cunhado esposa esposo
  marido namorada namorado filha filho amiga amigo vizinha vizinho pastor pastora chefe familia`);
const isTitle = (word: string) => TITLES.has(word) || RELATIONS.has(word);

/** In a phone's contacts, "Mãe Pedro" is Pedro's mother. */
const SOMEONES = setOf('mae pai esposa esposo marido namorada namorado familia');
const ALSO_SURNAMES = setOf('filho filha sobrinho primo pastor');

/** All that tells a man's name from his father's. */
const GENERATIONS = setOf('filho junior neto sobrinho');

/** So common that people go by the name that follows: Maria Eduarda is Duda. */
const LEADING_NAMES = setOf('maria ana joao jose luis antonio carlos pedro paulo francisco');

export function secondNameOf(payer: Payer | undefined) {
  return payer && LEADING_NAMES.has(payer.sounds[0] ?? '') ? payer.sounds[1] : undefined;
}

const MAX_NICKNAME = 4;

export function personNamed(contributor: string): Person {
  const all = wordsOf(contributor.replace(/\(.*/, '').replace(/[&+/]/g, ' e '));
  const start = all.findIndex((word) => !isTitle(word));
  // "Ana, mãe do João" is Ana.
  const end = all.findIndex((word, at) => at > start && isTitle(word) && !ALSO_SURNAMES.has(word));
  const named = start < 0 ? [] : all.slice(start, end < 0 ? undefined : end);
  const partner = named.includes('e') ? named[named.indexOf('e') + 1] : undefined;
  const words = named.filter((word) => !PARTICLES.has(word));
  const firsts = [words[0], partner].filter((word) => word !== undefined);
  return {
    words,
    sounds: words.map(soundOf),
    aliases: firsts.flatMap(firstNamesFor),
    isIndirect: PARTICLES.has(named[0] ?? '') || SOMEONES.has(all[0] ?? '') || named[1] === 'e',
  };
}

/** Whether the person's later names are among the payer's, in order. An initial stands for one. */
function laterNamesAgree(names: string[], payers: string[], mayBeCut: boolean) {
  let position = 1;
  for (const name of names.slice(1)) {
    if (position === payers.length) return mayBeCut && position > 1;
    position =
      payers.findIndex((word, index) => {
        if (index < position) return false;
        const isCutHere = mayBeCut && index === payers.length - 1 && name.startsWith(word);
        return word === name || isCutHere || (name.length === 1 && word.startsWith(name));
      }) + 1;
    if (position === 0) return false;
  }
  return true;
}

/** Whole, or cut. A word that ends as names do is taken as whole: SILVA is not Silvana. */
function hasLastName(names: string[], payers: string[]) {
  const [last = '', end = ''] = [names.at(-1), payers.at(-1)];
  return (
    last.length === 1 || payers.includes(last) || (last.startsWith(end) && !/[aos]$/.test(end))
  );
}

/** A cut explains a missing surname only if the owner wrote all that comes before it. */
const isCutOff = (names: string[], payers: string[]) =>
  !GENERATIONS.has(names.at(-1) ?? '') &&
  payers.every((word, index) => names[index]?.startsWith(word));

export function fitOf(
  { words, sounds, aliases, isIndirect }: Person,
  payer: Payer,
): Fit | undefined {
  const first = words[0] ?? '';
  const payersFirst = payer.words[0] ?? '';
  const isPlain = !isIndirect && !payer.isCompany;
  if (first === payersFirst && laterNamesAgree(words, payer.words, payer.mayBeCut)) {
    const isComplete = hasLastName(words, payer.words) || isCutOff(words, payer.words);
    return isPlain && isComplete && first.length > 1 ? 'full' : 'close';
  }
  const sound = sounds[0] ?? '';
  const payersSound = payer.sounds[0] ?? '';
  const isCutToOneWord = payer.mayBeCut && payer.words.length === 1;
  if (isCutToOneWord && sound.startsWith(payersSound)) return 'close';
  if (sound === payersSound) {
    // The bank's name may also be the shorter one, cut or not.
    const isAlike = laterNamesAgree(sounds, payer.sounds, true);
    // The D of MARIA D may be that of any "da".
    const hasNoSurname = payer.words.length < 3 && (payer.words[1] ?? 'd') === 'd';
    return isAlike || hasNoSurname ? 'close' : 'first';
  }
  const isShortForm =
    first.length > 1 && first.length <= MAX_NICKNAME && payersFirst.startsWith(first);
  const goesBySecond =
    aliases.includes(secondNameOf(payer) ?? '') &&
    laterNamesAgree(sounds, payer.sounds.slice(1), payer.mayBeCut);
  return isShortForm || goesBySecond || aliases.includes(payersSound) ? 'first' : undefined;
}
