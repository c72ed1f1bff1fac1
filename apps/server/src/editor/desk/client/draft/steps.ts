import type { Draft } from '../../../drafts/wire';

export const STEPS = [
  'lyrics',
  'details',
  'words',
  'translations',
  'timing',
  'publishing',
] as const;
export type Step = (typeof STEPS)[number];

export const STEP_NAMES: Record<Step, string> = {
  lyrics: '가사',
  details: '곡 정보',
  words: '단어',
  translations: '해석',
  timing: '싱크',
  publishing: '공개',
};

export const pathTo = ({ id }: Pick<Draft, 'id'>, step: Step) => `/drafts/${id}/${step}`;

export function firstStepOf({ lines, details }: Draft): Step {
  if (lines.length === 0) return 'lyrics';
  return details.title ? 'words' : 'details';
}
