import type { Status } from '../../../domain/guest/status';

/** Texts that name the owner take `ownerOf(list)`, which may be absent. */
const who = (owner?: string) => owner ?? 'the list’s owner';

type StatusText = (owner: string | undefined, count: number) => string;

const statuses: Record<Status, StatusText> = {
  unsent: (owner) => `You still need to tell ${who(owner)}.`,
  told: (owner) => `If you sent the message, a newer link from ${who(owner)} will confirm it.`,
  notRecorded: (owner) => `Not yet recorded by ${who(owner)}. If in doubt, send it again.`,
  inNewerLink: () => 'To see whether it was recorded, open the newer list.',
  recorded: (owner) => `Recorded by ${who(owner)} as yours.`,
  recounted: (owner, count) => `Recorded by ${who(owner)}, with a quantity of ${count}.`,
  fewer: (_, count) => `Only ${count} still wanted now. Change how many you give.`,
  lost: (owner) => `It seems to have gone to someone else. Ask ${who(owner)} before you buy it.`,
  funded: (owner) => `The goal has been reached. If you haven’t paid, ask ${who(owner)} first.`,
  gone: (owner) => `No longer on the list. Ask ${who(owner)} before you give it.`,
  withdrawing: (owner) => `You gave this up. You still need to tell ${who(owner)}.`,
  withdrawn: () => 'You gave this up. If you didn’t send the message, send it again.',
};

/** Choosing, paying and telling the owner. */
export const giving = {
  choose: {
    quantity: 'How many',
    shares: 'How many shares',
    fewer: 'One fewer',
    more: 'One more',
    otherAmount: 'Another amount',
    how: 'How to give it',
    buy: 'I’ll buy it',
    sendValue: 'Send its value by Pix',
    keep: 'Choose more gifts',
    tooMany: 'One message holds up to 100 gifts. Give one up to choose another.',
    missing: (amount: string, date: string) => `${amount} was missing on ${date}.`,
  },
  amount: {
    label: 'Amount',
    any: 'Any amount',
    remaining: 'All that’s missing',
    over: 'That is more than what was missing.',
    needed: 'Choose or type an amount.',
    refusals: {
      notAnAmount: 'Type an amount, such as 50.00.',
      negative: 'The amount can’t be negative.',
      ambiguous: 'Use a point only before the centavos: 1,200.00 or 1.20.',
      tooLarge: 'That amount is too large for Pix.',
    },
  },
  pix: {
    premiumIntro: 'Give any amount to the list as a whole.',
    copy: 'Copy Pix code',
    copyFor: (amount: string) => `Copy Pix code: ${amount}`,
    show: 'Show the QR code and the code',
    paste: 'In your bank’s app, choose “Pix Copia e Cola” and paste it.',
    open: 'You type the amount at the bank.',
    scan: 'Or scan it with another phone',
    qr: 'Pix QR code',
    check: 'Before you pay, check that your bank shows',
    kinds: { cpf: 'CPF', cnpj: 'CNPJ', phone: 'Mobile', email: 'E-mail', evp: 'Random key' },
    none: 'This list has no Pix key. Ask its owner how to pay.',
  },
  tell: {
    button: (owner?: string) => `Tell ${owner ?? 'the owner'}`,
    again: 'Send again',
    reminder: (owner?: string) => `Then come back and tell ${who(owner)}.`,
    name: 'Your name',
    nameNeeded: 'Type your name.',
    unsent: 'The owner only knows once you send it.',
    alsoTells: (count: number) =>
      `The message also has your ${count === 1 ? 'other choice' : `${count} other choices`}.`,
    /** After the tap: what happened, and what is left to do. */
    outcomes: {
      shared: (owner?: string): [string, string] => [
        'Did you send the message?',
        `If it went to ${who(owner)}, there is nobody else to tell. If not, send it again.`,
      ],
      copied: (owner?: string): [string, string] => [
        'Message copied',
        `Now paste it in your chat with ${who(owner)}, and send it.`,
      ],
      cancelled: (owner?: string): [string, string] => [
        'The message was not sent',
        `To let ${who(owner)} know, you still need to send it.`,
      ],
      refused: (owner?: string): [string, string] => [
        'Copy the message yourself',
        `This browser would not copy it. Copy the text below, and send it to ${who(owner)}.`,
      ],
    },
    toBuy: 'Buying the gift is up to you: the message orders nothing.',
    toPay: 'The message does not pay: make the Pix at your bank, if you haven’t.',
    copy: 'Copy message',
    show: 'Show the message',
  },
  message: {
    greeting: (guest: string) => `Hi, it’s ${guest}! 🎁`,
    giving: 'I’ll give:',
    givingUp: 'I’m no longer giving:',
    givingNothing: 'I’m no longer giving what I had chosen.',
    towards: (amount: string, gift: string) => `${amount} towards ${gift}`,
    inPlaceOf: (amount: string, gift: string) => `${gift} (${amount} by Pix)`,
    wholeList: (amount: string) => `${amount} by Pix`,
    tap: 'Open this to record it on your list:',
  },
  mine: {
    title: 'You’re giving',
    none: 'You haven’t chosen anything',
    statuses,
    change: 'Change',
    pay: 'Pay or change',
    giveUp: 'Give up',
    keepAfterAll: 'Give it after all',
  },
  backToList: 'Back to the list',
  close: 'Close',
  print: 'Print',
};

export type GivingTexts = typeof giving;
