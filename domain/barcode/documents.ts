/** State, year and month, CNPJ (letters allowed), fiscal model, then number and check digit. */
const ACCESS_KEY = '[1-5]\\d{3}(?:0[1-9]|1[0-2])[0-9A-Z]{12}\\d{2}(?:5[5789]|6[2-7])\\d{22}';
/** Bare on a DANFE's barcode; followed by more fields in a SAT coupon's QR code. */
const RECEIPT_TEXT = new RegExp(`^(?:CFe|NFe)?${ACCESS_KEY}(?:\\||$)`, 'i');
const RECEIPT_LINK = new RegExp(`[?&](?:p|chNFe|chave)=${ACCESS_KEY}(?!\\d)`, 'i');

export const isReceipt = (text: string) => RECEIPT_TEXT.test(text) || RECEIPT_LINK.test(text);

export const isPixCode = (text: string) => /^000201.*br\.gov\.bcb\.pix/is.test(text);

/** 44 digits in the bars; the typed line has 47 for a bank slip and 48 for a utility bill. */
export const isBoleto = (digits: string) => /^(\d{44}|\d{47}|8\d{47})$/.test(digits);
