import { Refusal } from '@hansojeol/study';
import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';
import { uniq } from 'es-toolkit/array/uniq';
import { zip } from 'es-toolkit/array/zip';
import { languageOf } from './languages';
import type { SourceLine } from './passages';
import { groupsOf, isJapanese, isKorean, type Group, type Row } from './rows';

type Pair = [sung: Row, translation: Row];

/** With fewer Korean rows than this for each Japanese one, Korean that stands apart is comment. */
const TRANSLATED_SHARE = 0.6;
const BRACKETED = /^[(（[【]([^(（[【]*)[)）\]】]$/;
const QUOTED_LENGTH = 20;

/** Keyed by text, because integer keys would be sorted, and the rows may be running backwards. */
const passagesOf = (rows: Row[]) => Object.values(groupBy(rows, row => `#${row.passage}`));

const isTranslated = (rows: Row[]) =>
  rows.filter(isKorean).length >= TRANSLATED_SHARE * rows.filter(isJapanese).length;

const opensInKorean = (rows: Row[]) =>
  rows[0]?.language === 'korean' && rows.at(-1)?.language !== 'korean';

/** The rows turned, as a whole or at single time stamps, so that translations follow originals. */
function originalsFirst(rows: Row[]): Row[] {
  const telling = rows.filter(row => row.language !== 'other');
  const withJapanese = passagesOf(telling).filter(passage => passage.some(isJapanese));
  const mixed = withJapanese.filter(passage => passage.some(isKorean));
  // Some LRC tools stamp a translation with the time at which its line ends and the next begins.
  if (withJapanese[0] !== mixed[0] && telling.at(-1)?.language === 'korean') return rows;

  const witnesses = mixed.length > 0 ? mixed : [telling];
  const backwards =
    isTranslated(rows) && witnesses.filter(opensInKorean).length > witnesses.length / 2;
  return passagesOf(backwards ? rows.toReversed() : rows).flatMap(passage =>
    passage[0]?.startMs !== null && opensInKorean(passage) ? passage.toReversed() : passage,
  );
}

/** English lines may or may not have been translated. */
function pairOneForOne({ sung, korean }: Group): Pair[] | undefined {
  const originals = [sung.filter(isJapanese), sung].find(rows => rows.length === korean.length);
  return originals && zip(originals, korean);
}

/** Pairs the most stanzas that have the same shape, which leaves out a title or a sign-off. */
function pairStanzas({ sung, korean }: Group): Pair[] | undefined {
  const originals = passagesOf(sung);
  const translations = passagesOf(korean);
  for (let count = Math.min(originals.length, translations.length); count > 0; count--) {
    const stanzas = zip(originals.slice(-count), translations.slice(0, count));
    if (stanzas.every(([sung, korean]) => pairOneForOne({ sung, korean }))) {
      const pairs = stanzas.flatMap(([sung, korean]) => pairOneForOne({ sung, korean }) ?? []);
      return pairs.length >= TRANSLATED_SHARE * Math.min(sung.length, korean.length)
        ? pairs
        : undefined;
    }
  }
  return undefined;
}

/** For a translation right under its line, perhaps wrapped over several rows. */
function pairNeighbours(group: Group, endsFile: boolean): Pair[] {
  const sung = passagesOf(group.sung).at(-1) ?? [];
  const [korean = []] = passagesOf(group.korean);
  const original = sung.findLast(isJapanese) ?? sung.at(-1);
  // What follows the last translation of a pasted page is the blogger's sign-off.
  const wrapped = endsFile && original?.startMs === null ? korean.slice(0, 1) : korean;
  return pairOneForOne({ sung, korean }) ?? (original ? wrapped.map(row => [original, row]) : []);
}

function refuseUnpaired({ sung, korean }: Group): never {
  const opening = [...(sung[0]?.text ?? '')].slice(0, QUOTED_LENGTH).join('');
  throw new Refusal(
    'invalid',
    `‘${opening}’부터 원문은 ${sung.length}줄인데 해석은 ${korean.length}줄이라 짝을 맞출 수 없어요.`,
  );
}

function pairRows(rows: Row[]): Pair[] {
  const groups = groupsOf(rows).filter(({ korean }) => korean.length > 0);
  const singles = groups.filter(({ korean }) => korean.length === 1);
  const alternates = groups.length > 1 && singles.length >= groups.length / 2;

  return groups.flatMap(group => {
    const { sung, korean } = group;
    const neighbours = () => pairNeighbours(group, korean.at(-1) === rows.at(-1));
    const attached = sung.at(-1)?.passage === korean[0]?.passage;
    const timed = korean[0]?.startMs !== null;
    if (alternates || sung.filter(isJapanese).length <= 1) return neighbours();
    if (attached && (timed || korean.length === 1)) return neighbours();
    if (timed || !isTranslated([...sung, ...korean])) {
      return (attached && pairStanzas(group)) || [];
    }
    return pairStanzas(group) ?? pairOneForOne(group) ?? refuseUnpaired(group);
  });
}

function translationOf(original: Row, rows: Row[]): string {
  const texts = rows.map(({ text }) => text).filter(text => languageOf(text) === 'korean');
  const translation = uniq(texts).join(' ');
  return BRACKETED.test(original.text) ? translation : translation.replace(BRACKETED, '$1').trim();
}

/** The sung rows, each with the Korean that translates it. Other Korean is dropped. */
export function withTranslations(rows: Row[]): SourceLine[] {
  const originals = new Map(pairRows(originalsFirst(rows)).map(([sung, korean]) => [korean, sung]));
  const [korean, sung] = partition(rows, isKorean);
  return sung.map(row => {
    const { text, startMs, endMs } = row;
    const answers = korean.filter(answer => originals.get(answer) === row);
    return { text, translationKo: translationOf(row, answers), startMs, endMs };
  });
}
