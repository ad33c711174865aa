import type { Payer } from './payer';
import { PARTICLES, setOf, soundOf, wordsOf } from './words';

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
 * `first`: only the first name agrees.
 */
export type Fit = 'full' | 'close' | 'first';

const TITLES = setOf(`
  tia tio titia titio vo vovo avo bisa mae pai mamae papai prima primo irma irmao mana mano sobrinha
  sobrinho madrinha padrinho dinda dindo sogra sogro cunhada cunhado esposa esposo marido namorada
  namorado filha filho amiga amigo vizinha vizinho comadre compadre dona seu sr sra srta dr dra prof
  profa professor professora pastor pastora padre chefe familia aunt uncle grandma grandpa cousin mr mrs`);

/** In a phone's contacts, "Mãe Pedro" is Pedro's mother. */
const SOMEONES = setOf('mae pai esposa esposo marido namorada namorado familia');
const ALSO_SURNAMES = setOf('filho filha sobrinho primo pastor');

/** Nicknames that are not the start of the name. */
const NICKNAMES = new Map(
  `ze:jose zeca:jose bia:beatriz,bianca duda:eduarda dudu:eduardo cadu:carlos chico:francisco
  nando:fernando nanda:fernanda beto:roberto,alberto lu:luis,luiz tonho:antonio toninho:antonio
  cida:aparecida,maria malu:maria guto:augusto,gustavo tati:tatiana,tatiane bel:isabel,isabela
  bela:isabela,isabella gabi:gabriela,gabriel,gabrielle biel:gabriel lena:helena manu:manoela
  nati:natalia,nathalia xande:alexandre leti:leticia carol:carolina,caroline,ana`
    .split(/\s+/)
    .map((entry) => entry.split(/[:,]/))
    .map(([nickname, ...names]) => [nickname, names]),
);
const MAX_NICKNAME = 4;

export function personNamed(contributor: string): Person {
  const all = wordsOf(contributor.replace(/\(.*/, '').replace(/[&+/]/g, ' e '));
  const start = all.findIndex((word) => !TITLES.has(word));
  // "Ana, mãe do João" is Ana.
  const end = all.findIndex(
    (word, at) => at > start && TITLES.has(word) && !ALSO_SURNAMES.has(word),
  );
  const named = start < 0 ? [] : all.slice(start, end < 0 ? undefined : end);
  const partner = named.includes('e') ? named[named.indexOf('e') + 1] : undefined;
  const words = named.filter((word) => !PARTICLES.has(word));
  const firsts = [words[0], partner].filter((word) => word !== undefined);
  return {
    words,
    sounds: words.map(soundOf),
    aliases: firsts.flatMap((word) => [word, ...(NICKNAMES.get(word) ?? [])]).map(soundOf),
    isIndirect: PARTICLES.has(named[0] ?? '') || SOMEONES.has(all[0] ?? ''),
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

export function fitOf(
  { words, sounds, aliases, isIndirect }: Person,
  payer: Payer,
): Fit | undefined {
  const first = words[0] ?? '';
  const payersFirst = payer.words[0] ?? '';
  const isPlain = !isIndirect && !payer.isCompany;
  if (first === payersFirst && laterNamesAgree(words, payer.words, payer.mayBeCut)) {
    return isPlain && first.length > 1 ? 'full' : 'close';
  }
  const sound = sounds[0] ?? '';
  const payersSound = payer.sounds[0] ?? '';
  const isCutToOneWord = payer.mayBeCut && payer.words.length === 1;
  if (isCutToOneWord && sound.startsWith(payersSound)) return 'close';
  if (sound === payersSound) {
    // The bank's name may also be the shorter one, cut or not.
    const isAlike = laterNamesAgree(sounds, payer.sounds, true);
    return isAlike || payer.words.length === 1 ? 'close' : 'first';
  }
  const isShortForm =
    first.length > 1 && first.length <= MAX_NICKNAME && payersFirst.startsWith(first);
  return isShortForm || aliases.includes(payersSound) ? 'first' : undefined;
}
