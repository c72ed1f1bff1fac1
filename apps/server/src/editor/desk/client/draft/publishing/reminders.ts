import { videoOf } from '../../../../drafts/blockers';
import type { Draft } from '../../../../drafts/wire';
import type { Step } from '../steps';
import { stopsIn } from '../words/stops';

export interface Finding {
  step: Step;
  message: string;
}

/** What is unfinished but does not keep the song from learners. */
export function remindersFor({ details, lines }: Draft): Finding[] {
  const doubts = stopsIn(lines).filter(({ word }) => word.meaningKo).length;
  const untranslated = lines.filter(
    line => line.tokens.length > 0 && !line.translationKo.trim(),
  ).length;
  const untimed = lines.filter(line => line.startMs === null).length;
  const hasVideo = videoOf(details).id !== null;
  const all: [boolean, Step, string][] = [
    [!details.videoLink.trim(), 'details', '영상이 없어요.'],
    [!details.artworkId, 'details', '앨범 이미지가 없어요.'],
    [!details.genre, 'details', '장르를 고르지 않았어요.'],
    [doubts > 0, 'words', `확인하지 않은 단어가 ${doubts}개 있어요.`],
    [untranslated > 0, 'translations', `해석이 없는 줄이 ${untranslated}줄 있어요.`],
    [hasVideo && untimed > 0, 'timing', `싱크가 없는 줄이 ${untimed}줄 있어요.`],
  ];
  return all.filter(([applies]) => applies).map(([, step, message]) => ({ step, message }));
}
