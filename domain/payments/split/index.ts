export { changeOf } from './changeOf';
export { planSplit } from './planSplit';
export type { Absentee, Share, Sharer, SplitRequest } from './planSplit';
export { candidatesOf, skippedKey, type Candidate, type Correction } from './draft';
export { namesOf } from './members';
