/** Only the languages: expo-localization also works out each one's number formats, which is slow. */
export const useSystemLocales = () =>
  navigator.languages.map((tag) => ({ languageCode: tag.replace(/-.*/, '') }));
