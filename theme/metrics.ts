export const space = { hair: 4, tight: 8, cardGap: 12, fieldGap: 16, gutter: 20, section: 24 };

export const radius = { field: 12, card: 16, empty: 20, hero: 24, pill: 100 };

export const size = {
  touch: 44,
  field: 56,
  thumbnail: 80,
  photoSlot: 100,
  fab: 56,
  toast: 52,
  column: 640,
};
