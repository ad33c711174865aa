import { writeChoices, type Choices } from './choices';
import { pack, withFragment } from './envelope';

/** `guest` must not be blank, and at most `MAX_LENGTH.label` long. */
export const encodeChoicesLink = (choices: Choices, viewerUrl: string) =>
  withFragment(viewerUrl, pack(writeChoices(choices)));
