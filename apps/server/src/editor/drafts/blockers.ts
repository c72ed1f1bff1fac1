import type { LyricLine } from '@hansojeol/study';
import { attempt } from 'es-toolkit';
import { publishingBlockers } from '../../catalog/publishable';
import { videoIdOf } from '../../catalog/songRecord';
import type { Details } from './wire';

/** Something that keeps a draft from learners, and the step of the desk that settles it. */
export interface Blocker {
  step: 'lyrics' | 'details' | 'words' | 'timing';
  message: string;
}

export function videoOf({ videoLink }: Details): { id: string | null; problem?: string } {
  if (!videoLink.trim()) return { id: null };
  const [error, id] = attempt<string, Error>(() => videoIdOf(videoLink));
  return { id, problem: error?.message };
}

/** The indexes of the lines that start before the timed line above them. */
export function outOfOrder(lines: Pick<LyricLine, 'startMs'>[]): number[] {
  const timed = lines.flatMap(({ startMs }, index) => (startMs === null ? [] : { startMs, index }));
  return timed
    .filter(({ startMs }, nth) => startMs < (timed[nth - 1]?.startMs ?? 0))
    .map(({ index }) => index);
}

function detailProblems(details: Details) {
  const video = videoOf(details);
  const isUnchecked = video.id !== null && video.id !== details.checkedVideoId;
  return [
    !details.title.trim() && '제목을 입력해 주세요.',
    !details.artist.trim() && '아티스트를 입력해 주세요.',
    video.problem,
    isUnchecked && '영상이 아동용이 아닌지 확인해 주세요.',
  ].filter(problem => typeof problem === 'string');
}

function timingProblems(lines: LyricLine[]) {
  const numbers = outOfOrder(lines).map(index => index + 1);
  return numbers.length > 0 ? [`${numbers.join(', ')}번째 줄이 앞줄보다 먼저 시작해요.`] : [];
}

export function draftBlockers(details: Details, lines: LyricLine[]): Blocker[] {
  const at = (step: Blocker['step']) => (message: string) => ({ step, message });
  const hasWords = lines.some(line => line.tokens.length > 0);
  return [
    ...detailProblems(details).map(at('details')),
    ...publishingBlockers(lines).map(at(hasWords ? 'words' : 'lyrics')),
    ...timingProblems(lines).map(at('timing')),
  ];
}
