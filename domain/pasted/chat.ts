const DATE = String.raw`\d{1,4}[/.-]\d{1,2}(?:[/.-]\d{2,4})?`;
const TIME = String.raw`\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]\.? ?m\.?| da (?:manhã|tarde|noite|madrugada))?`;
const STAMP = `(?:${DATE},? (?:às )?${TIME}|${TIME},? ${DATE})`;

/** WhatsApp copies `[10:00, 05/01/2027] Lia: `, and exports `05/01/2027 10:00 - Lia: `. */
const WHATSAPP = new RegExp(
  String.raw`^(?:\[(?:${STAMP}|${TIME})\] ?|${STAMP} [-–] )(?:~? ?([^:]{1,60}):(?: |$))?`,
  'i',
);
/** Telegram puts `Lia, [05/01/2027 10:00]` on a line of its own. */
const TELEGRAM = new RegExp(String.raw`^(.{1,60}), \[${STAMP}\]:?$`, 'i');

/** What the chat app wrote, and not a person. */
const APP_NOTE =
  /<(?:m[ií]dia|media|arquivo|anexado|attached|mensagem|this message)[^<>]{0,80}>|^(?:(?:imagem|áudio|vídeo|figurinha|gif) (?:ocultad|omitid)[oa]|(?:image|audio|video|sticker|gif) omitted|mensagem apagada|this message was deleted)\.?$/i;

/** Splits the head of a copied chat message from its words. Undefined for any other line. */
export function readChatPrefix(line: string): { sender?: string; words: string } | undefined {
  const [prefix, sender] = WHATSAPP.exec(line) ?? TELEGRAM.exec(line) ?? [];
  if (prefix === undefined) return undefined;
  // With no sender it is a notice, such as "Lia entrou usando o link".
  return { sender, words: sender ? line.slice(prefix.length).replace(APP_NOTE, '').trim() : '' };
}
