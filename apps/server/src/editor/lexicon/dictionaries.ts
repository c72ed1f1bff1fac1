import type { YomitanDictionary } from '@hansojeol/lyrics/yomitan';
import { Refusal } from '@hansojeol/study';
import { eq, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Queries } from '../../database/connect';
import { only } from '../../database/only';
import { dictionaries, dictionaryWords } from './tables';

const WORDS_PER_INSERT = 5000;

/** All or nothing. It replaces an earlier import with the same title. */
export const importDictionary = (
  db: Queries,
  { suggestions, ...about }: YomitanDictionary,
  onProgress?: (done: number, total: number) => void,
) =>
  db.transaction(async tx => {
    const summary = { ...about, words: suggestions.length };
    await tx.delete(dictionaries).where(eq(dictionaries.title, about.title));
    const { id } = only(await tx.insert(dictionaries).values(summary).returning());
    let done = 0;
    for (const batch of chunk(suggestions, WORDS_PER_INSERT)) {
      // One JSON parameter, because building a statement with a parameter per value is far slower.
      await tx.insert(dictionaryWords).select(
        sql`select ${id}::int, * from json_to_recordset(${JSON.stringify(batch)})
          as word(term text, reading text, "meaningKo" text, jlpt text)`,
      );
      onProgress?.((done += batch.length), suggestions.length);
    }
    return summary;
  });

export const listDictionaries = (db: Queries) =>
  db.select().from(dictionaries).orderBy(dictionaries.id);

export async function removeDictionary(db: Queries, title: string) {
  const { rowCount } = await db.delete(dictionaries).where(eq(dictionaries.title, title));
  if (!rowCount) throw new Refusal('not_found', '그런 이름으로 가져온 사전이 없어요.');
}
