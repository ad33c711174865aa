import { PARTICIPANT_PIN_LENGTH } from '@/types/santa';

/** Hidden, and kept from password managers: the phone is the organiser's. */
export const PIN_INPUT = {
  secureTextEntry: true,
  inputMode: 'numeric',
  maxLength: PARTICIPANT_PIN_LENGTH,
  autoComplete: 'off',
  importantForAutofill: 'no',
  textContentType: 'oneTimeCode',
} as const;
