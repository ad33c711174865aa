/** What each part of the text share starts with, in any language, so that it can be read back. */
export const TEXT_MARKS = {
  list: '🎁',
  description: '💬',
  taken: '✅',
  quantity: '🔢',
  group: '🤝',
  share: '🧩',
  store: '🛒',
  high: '⭐',
  low: '🔹',
  notes: '📝',
};
