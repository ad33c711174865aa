import { fold } from '../text';

const says = (pattern: RegExp) => (text: string) => pattern.test(fold(text));

export const isTransfer = says(/\b(pix|ted|doc|tef|dep|transf\w*|deposit\w*|rece[bi]\w*)\b/);

const startsAsBalance = says(/(^|- )\W*(s ?a ?l ?d ?o|sdo|(sub)?tota(l|is))\b|\bbalance\b/);

/** Banks write balances and totals as rows like any other, often as credits. */
export const isBalance = (text: string) =>
  startsAsBalance(text) && (/^\W*(saldo|tota)/i.test(text) || !isTransfer(text));

export const isRefund = says(
  /\b(devol|estorn|reembols|refund|revers)|\b(dev|est)\W+(pix|ted|transf)|\bpix\W+(dev|est)\b/,
);

const isSent = says(/\b(enviad[oa](?! por\b)|envio|env|emitid[oa]|emit|sent|pix para)\b/);

const isSpending = says(
  /\b(pag(amento|to|o)?|pgto|compra|saque|tarifa|debito|deb|des|aplicacao|boleto|recarga|iof|realizad[oa]|efetuad[oa]|payment|purchase)\b/,
);
const isReceived = says(/\b(rece[bi]\w*|rem|remet\w*)\b/);

/** For statements that give every amount without a sign. */
export const soundsOutgoing = (text: string) =>
  isSent(text) || (isSpending(text) && !isReceived(text));

const isFromTheBank = says(
  /\b(resg\w*|rend|rendiment\w*|rentab\w*|remuneracao|juros|cashback|cofrinho|caixinha|salario|proventos|emprestimo|cancelad[oa]|agendad[oa]|agendamento|interest)\b/,
);

/** False for yields, savings taken out, refunds and the like: nobody paid a share with those. */
export const mayBePayment = (text: string) =>
  !isRefund(text) && !isSent(text) && !isFromTheBank(text);
