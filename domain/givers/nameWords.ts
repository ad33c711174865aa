// What replies, splits and bank statements all need to know of Brazilian names, once folded.

export const setOf = (words: string) => new Set(words.trim().split(/\s+/));

export const PARTICLES = setOf('de da do das dos e di del van von');

/** What people put before a name. */
export const TITLES = setOf(`
  tia tio titia titio vo vovo avo bisa prima primo madrinha padrinho dinda dindo comadre compadre
  dona seu sr sra srta dr dra prof profa professor professora padre aunt uncle grandma grandpa cousin
  mr mrs`);

/** Nicknames that are not just the start of the name. The likeliest name comes first. */
const NICKNAMES = new Map(
  `ze:jose zeca:jose bia:beatriz,bianca duda:eduarda dudu:eduardo cadu:carlos chico:francisco
  nando:fernando nanda:fernanda beto:roberto,alberto tonho:antonio toninho:antonio tiao:sebastiao
  cida:aparecida,maria malu:maria guto:augusto,gustavo gabi:gabriela,gabriel,gabrielle biel:gabriel
  bel:isabel,isabela bela:isabela lena:helena manu:manoela nati:natalia xande:alexandre
  edu:eduardo carol:carolina,caroline`
    .split(/\s+/)
    .map((entry) => entry.split(/[:,]/))
    .map(([nickname, ...names]) => [nickname, names]),
);

/** Ana of Aninha, João of Joãozinho, Marcos of Marquinhos, Paulo of Paulão. */
const withoutPetEnding = (word: string) =>
  word
    .replace(/zinh[oa]$/, '')
    .replace(/quinh/, 'cinh')
    .replace(/guinh/, 'ginh')
    .replace(/inh(?=[oa]s?$)/, '')
    .replace(/^(.{4,})ao$/, '$1o');

/** The same for spellings that sound alike: Luiz and Luís, Thaís and Taís, Isabella and Izabela. */
export const soundOf = (word: string) =>
  word
    .replace(/ph/g, 'f')
    .replace(/h/g, '')
    .replace(/y/g, 'i')
    .replace(/z/g, 's')
    .replace(/w/g, 'v')
    .replace(/k/g, 'c')
    .replace(/ct/g, 't')
    .replace(/(\D)\1/g, '$1');

/** The sounds of the first names that a word may stand for, the likeliest first. */
export function firstNamesFor(word: string): string[] {
  const plain = withoutPetEnding(word) || word;
  const names = NICKNAMES.get(word) ?? NICKNAMES.get(plain) ?? [];
  return [...new Set([...names, plain, word].map(soundOf))];
}
