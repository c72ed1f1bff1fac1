import { Refusal, SONG_LIMITS } from '@hansojeol/study';

export function refuseOversized(texts: string[], mostLines = SONG_LIMITS.lines): void {
  if (texts.length > mostLines) {
    throw new Refusal(
      'too_large',
      `한 번에 ${mostLines.toLocaleString('en')}줄까지 분석할 수 있어요.`,
    );
  }
  const long = texts.findIndex(text => text.length > SONG_LIMITS.lineLength);
  if (long >= 0) {
    throw new Refusal(
      'too_large',
      `${long + 1}번째 줄이 ${SONG_LIMITS.lineLength}자를 넘어서 분석할 수 없어요.`,
    );
  }
}
