import { ExclusionEditor } from './ExclusionEditor';
import { PairEditor } from './PairEditor';
import { ParticipantEditor } from './ParticipantEditor';
import { SantaDetail } from './SantaDetail';
import { SantaEditor } from './SantaEditor';
import { SantaReveal } from './SantaReveal';

export const santaScreens = {
  SantaEditor: () => SantaEditor,
  SantaDetail: () => SantaDetail,
  ParticipantEditor: () => ParticipantEditor,
  ExclusionEditor: () => ExclusionEditor,
  PairEditor: () => PairEditor,
  SantaReveal: () => SantaReveal,
};
