import { Refusal, type WordReport } from '@hansojeol/study';
import { songDetail } from '../catalog/songs';
import type { Queries } from '../database/connect';
import { wordReports } from './tables';

/** A learner who reports the same fault again still counts once. */
export async function reportWord(db: Queries, userId: string, report: WordReport) {
  const { lines } = await songDetail(db, report.songId);
  const lemma = report.lemma.normalize('NFC');
  if (!lines.some(({ tokens }) => tokens.some(token => token.lemma === lemma))) {
    throw new Refusal('not_found', '지금 공개된 가사에는 없는 단어예요.');
  }
  await db
    .insert(wordReports)
    .values({ ...report, lemma, userId })
    .onConflictDoNothing();
}
