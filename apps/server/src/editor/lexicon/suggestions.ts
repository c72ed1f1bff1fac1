import type { LexiconEntry, PartOfSpeech } from '@hansojeol/lyrics/lexicon';
import type { Jlpt } from '@hansojeol/study';
import { arrayContains, eq, or } from 'drizzle-orm';
import type { Services } from '../../services';
import { dictionaries, dictionaryWords, ownEntries } from './tables';

const MOST_SUGGESTIONS = 8;

/** What one source says about a spelling. An imported dictionary may give only some of it. */
export interface Suggestion {
  source: string;
  lemma: string;
  reading: string;
  meaningKo: string | null;
  jlpt: Jlpt | null;
  pos?: PartOfSpeech;
}

const from =
  (source: string) =>
  ({ lemma, reading, meaningKo, jlpt, pos }: LexiconEntry): Suggestion => ({
    source,
    lemma,
    reading,
    meaningKo,
    jlpt,
    pos,
  });

export async function suggestionsFor(
  { db, desk }: Services,
  spelling: string,
): Promise<Suggestion[]> {
  const { term, reading, meaningKo, jlpt } = dictionaryWords;
  const [own, shipped, imported] = await Promise.all([
    db
      .select()
      .from(ownEntries)
      .where(or(eq(ownEntries.lemma, spelling), arrayContains(ownEntries.variants, [spelling]))),
    desk.worker.run('shippedEntries', spelling),
    db
      .select({ source: dictionaries.title, lemma: term, reading, meaningKo, jlpt })
      .from(dictionaryWords)
      .innerJoin(dictionaries, eq(dictionaries.id, dictionaryWords.dictionaryId))
      .where(eq(term, spelling))
      .orderBy(dictionaries.id)
      .limit(MOST_SUGGESTIONS),
  ]);
  return [...own.map(from('우리 사전')), ...shipped.map(from('기본 사전')), ...imported];
}
