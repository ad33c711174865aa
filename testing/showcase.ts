import { aClaim, aContribution, aGift, aList } from './records';

/** A believable baby shower, for the README's pictures. */
export function babyShower() {
  const list = aList({
    name: 'Chá da Helena',
    occasion: 'babyShower',
    eventDate: '2027-03-13',
    description: 'Sua presença já é um presente! 💛',
    pixKey: 'camila@example.com',
    pixName: 'Camila Torres',
    pixCity: 'Recife',
  });
  const gift = (name: string, price: number, category: string, fields = {}) => aGift(list, { name, price, category, ...fields });
  const pram = gift('Carrinho de passeio', 120_000, 'Passeio', { priority: 'high', groupGoal: 120_000, shareAmount: 10_000 });
  const nappies = gift('Fralda M', 5490, 'Higiene', { priority: 'high', quantity: 20 });
  const tub = gift('Banheira com suporte', 21_990, 'Banho', { store: 'Magalu' });
  const gifts = [
    pram,
    nappies,
    tub,
    gift('Babá eletrônica', 34_900, 'Quarto', { store: 'Amazon', notes: 'Bivolt' }),
    gift('Body de manga longa', 3290, 'Roupas', { quantity: 6, notes: 'Tamanho P ou M' }),
    gift('Lenço umedecido', 1490, 'Higiene', { quantity: 10 }),
    gift('Toalha com capuz', 5990, 'Banho', { quantity: 2 }),
    gift('Móbile musical', 8990, 'Quarto', { priority: 'low' }),
  ];
  const claims = [
    aClaim(nappies, { giver: 'Tia Lúcia', quantity: 4, received: true }),
    aClaim(nappies, { giver: 'Marcos', quantity: 2 }),
    aClaim(tub, { giver: 'Bia' }),
  ];
  const contributions = [
    aContribution(pram, { contributor: 'Vó Neide', amount: 40_000, status: 'paid' }),
    aContribution(pram, { contributor: 'Eduardo', amount: 20_000, status: 'paid' }),
    aContribution(pram, { contributor: 'Marcos', amount: 10_000 }),
  ];
  return { list, gifts, claims, contributions, ownerName: 'Camila' };
}
