/** Zero-width and direction marks that ride along when text is copied from chats and contacts. */
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff\u00ad]/g;

/** For codes, numbers and addresses. Not for names: emoji are joined by one of these marks. */
export const stripInvisible = (text: string) => text.replace(INVISIBLE, '');

/** One line with single spaces, as names are stored. */
export const tidy = (text: string) => text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** The form in which texts are compared and searched: no case, accents or extra spaces. */
export const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
