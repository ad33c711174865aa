export { useLocales as useSystemLocales } from 'expo-localization';
