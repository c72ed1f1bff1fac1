import { maxBy } from 'es-toolkit/array/maxBy';
import { meanBy } from 'es-toolkit/math/meanBy';
import { minBy } from 'es-toolkit/array/minBy';
import { groupsOf, isJapanese, type Group, type Row } from './rows';
import { ALIKE, likeness, spelledSound, writtenSound } from './sounds';

/** A sung row and the Korean row that spells its sound. */
interface Match {
  group: Group;
  sung: Row;
  spelling: Row;
}

/** With fewer kana than this, a translation may sound like its line by chance: 時間だ, 시간이다. */
const TELLING_KANA = 3;
/** Names and loanwords are translated by their sound, but no phrase with this many syllables is. */
const PHRASE_SYLLABLES = 7;
/** Above this share of Korean-only syllables, a row is taken to be Korean words. */
const KOREAN_WORDS = 0.2;

const readsAsKorean = (row: Row) => spelledSound(row.text).koreanShare > KOREAN_WORDS;

/** Settles a tie between a 라라라 among the translations and one among the pronunciations. */
function likelierHalfFirst(korean: Row[]) {
  const spelled = korean.map(row => ({ row, sound: spelledSound(row.text) }));
  const share = (half: typeof spelled) => meanBy(half, ({ sound }) => sound.koreanShare);
  const first = spelled.slice(0, spelled.length / 2);
  const second = spelled.slice(first.length);
  return share(second) < share(first) ? [...second, ...first] : spelled;
}

/** Pairs each Japanese row of at least `minKana` kana with the row under it that sounds like it. */
function matchBySound(rows: Row[], minKana: number) {
  const groups = groupsOf(rows);
  const matches: Match[] = [];
  let tried = 0;
  for (const group of groups) {
    const free = new Set(likelierHalfFirst(group.korean));
    const telling = group.sung
      .filter(isJapanese)
      .map(row => ({ row, sound: writtenSound(row.text) }))
      .filter(({ sound }) => sound.syllables.length >= minKana);
    tried += Math.min(telling.length, free.size);
    for (const { row, sound } of telling) {
      const best = maxBy([...free], spelled => likeness(sound, spelled.sound));
      if (!best || likeness(sound, best.sound) < ALIKE) continue;
      free.delete(best);
      matches.push({ group, sung: row, spelling: best.row });
    }
  }
  return { rows, groups, matches, tried };
}

/** Pronunciation may also stand above its line, which is under it when read backwards. */
function matchEitherSide(rows: Row[], minKana: number) {
  const below = matchBySound(rows, minKana);
  const above = matchBySound(rows.toReversed(), minKana);
  return above.matches.length > below.matches.length ? above : below;
}

/** Lines of kanji or English show too little of their sound, so they follow their neighbours. */
function matchByPlace({ rows, groups, matches }: ReturnType<typeof matchBySound>): Set<Row> {
  const places = new Map(rows.map((row, index) => [row, index]));
  const offset = (from: Row, to: Row) => (places.get(to) ?? 0) - (places.get(from) ?? 0);
  const spellings = new Set(matches.map(({ spelling }) => spelling));
  const translated = matches.filter(
    ({ group }) => group.korean.length > 1.5 * group.sung.filter(isJapanese).length,
  );
  const koreanPerLine = translated.length >= matches.length / 2 ? 2 : 1;

  for (const group of groups) {
    const own = matches.filter(match => match.group === group);
    let found = own.length;
    for (const row of group.sung.filter(row => !own.some(({ sung }) => sung === row))) {
      const model = minBy(own.length > 0 ? own : matches, ({ sung }) =>
        Math.abs(offset(row, sung)),
      );
      const candidate =
        model &&
        group.korean.find(each => offset(row, each) === offset(model.sung, model.spelling));
      if (!candidate || spellings.has(candidate)) continue;
      const hasRoom = group.korean.length >= (found + 1) * koreanPerLine;
      const fits = isJapanese(row)
        ? likeness(writtenSound(row.text), spelledSound(candidate.text)) >= ALIKE ||
          (hasRoom && (koreanPerLine === 2 || !readsAsKorean(candidate)))
        : hasRoom;
      if (!fits) continue;
      spellings.add(candidate);
      found += 1;
    }
  }
  return spellings;
}

/** In a file without pronunciation, 라라라 under ラララ is the translation. */
const isBeyondDoubt = ({ group, spelling }: Match) =>
  group.korean.length > group.sung.length ||
  new Set(spelledSound(spelling.text).syllables).size >= PHRASE_SYLLABLES;

/** Drops the Hangul rows that spell a line's sound, which leaves those that translate it. */
export function withoutPronunciation(rows: Row[]): Row[] {
  const telling = matchEitherSide(rows, TELLING_KANA);
  const found = telling.tried > 0 ? telling : matchEitherSide(rows, 1);
  const spellings =
    found.matches.length > found.tried / 2
      ? matchByPlace(found)
      : new Set(found.matches.filter(isBeyondDoubt).map(({ spelling }) => spelling));
  return rows.filter(row => !spellings.has(row));
}
