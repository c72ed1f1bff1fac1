import { toHiragana, withoutBracketedKana } from '@hansojeol/lyrics/japanese';
import {
  isAffix,
  isGrammar,
  type LexiconEntry,
  type PartOfSpeech,
} from '@hansojeol/lyrics/lexicon';
import { Refusal, type Token } from '@hansojeol/study';
import { desc, eq, sql } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { likelyPartOfSpeech } from './partsOfSpeech';
import { ownEntries } from './tables';

const MOST_LISTED = 100;

const { id, lemma, reading, role, variants, pos, jlpt, meaningKo, updatedAt } = ownEntries;
const entryColumns = { lemma, reading, variants, pos, jlpt, meaningKo };

function roleOf(partOfSpeech: PartOfSpeech) {
  if (isGrammar(partOfSpeech)) return 'grammar';
  return isAffix(partOfSpeech) ? 'affix' : 'word';
}

/** What the lexicon should remember about a corrected word. */
export function entryFor(word: Token, partOfSpeech = likelyPartOfSpeech(word)): LexiconEntry {
  const spelling = withoutBracketedKana(word.surface);
  const isVariant = spelling !== word.lemma && toHiragana(word.reading) === word.lemmaReading;
  return {
    lemma: word.lemma,
    reading: word.lemmaReading,
    variants: isVariant ? [spelling] : [],
    pos: partOfSpeech,
    jlpt: word.jlpt,
    meaningKo: word.meaningKo,
  };
}

/** For `analyse`. Newest first, since the first of two entries with one spelling wins. */
export const allOwnEntries = (db: Queries): Promise<LexiconEntry[]> =>
  db.select(entryColumns).from(ownEntries).orderBy(desc(updatedAt));

/** Answering a word again replaces the earlier answer, and keeps its spellings. */
export async function saveOwnEntry(db: Queries, entry: LexiconEntry) {
  await db
    .insert(ownEntries)
    .values({ ...entry, role: roleOf(entry.pos) })
    .onConflictDoUpdate({
      target: [lemma, reading, role],
      set: {
        ...entry,
        variants: sql`array(select distinct unnest(${variants} || excluded.variants))`,
        updatedAt: sql`now()`,
      },
    });
}

export async function searchOwnEntries(db: Queries, query: string) {
  const text = sql`concat_ws(' ', ${lemma}, ${reading}, ${meaningKo}, array_to_string(${variants}, ' '))`;
  const matches = sql`strpos(${text}, ${query.normalize('NFC')}) > 0`;
  const entries = await db
    .select({ id, ...entryColumns })
    .from(ownEntries)
    .where(matches)
    .orderBy(desc(updatedAt))
    .limit(MOST_LISTED);
  return { entries, total: await db.$count(ownEntries, matches) };
}

export async function reviseOwnEntry(
  db: Queries,
  entryId: string,
  gloss: Pick<LexiconEntry, 'meaningKo' | 'jlpt'>,
) {
  const { rowCount } = await db
    .update(ownEntries)
    .set({ ...gloss, meaningKo: gloss.meaningKo.normalize('NFC').trim(), updatedAt: sql`now()` })
    .where(eq(id, entryId));
  if (!rowCount) throw new Refusal('not_found', '사전에서 이미 지워진 단어예요.');
}

export async function removeOwnEntry(db: Queries, entryId: string) {
  await db.delete(ownEntries).where(eq(id, entryId));
}
