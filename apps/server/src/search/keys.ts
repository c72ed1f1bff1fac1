import { kanjiGlosses } from '@hansojeol/lyrics/kanji';
import { disassemble } from 'es-hangul';
import { compact, memoize, uniq } from 'es-toolkit';
import { looseKey } from '../catalog/nameKey';
import { inHangul, skeletonOf, soundOf, withPlainConsonants, shortened } from './sounds';

/** What a title, an artist or a note can be found by. */
export interface Keys {
  /** As written, as it sounds and by its initial consonants. Any part of these matches. */
  parts: string[];
  /** Its readings in the usual Hangul, which only settle the order. */
  spelled: string[];
  /** See `skeletonOf`. Only a whole one matches. */
  skeletons: string[];
}

/** Notes are tie-ins and karaoke numbers. */
export type SongKeys = Record<'title' | 'artist' | 'note', Keys>;

const keystrokesOf = memoize((syllable: string) => disassemble(syllable));

/** Hangul as the keys that type it, so that 살 is on its way to 사랑. */
export const asTyped = (text: string) =>
  text.replace(/[가-힣ㄱ-ㅣ]/g, syllable => keystrokesOf(syllable));

const initialsOf = (hangul: string) =>
  withPlainConsonants(asTyped(hangul).replace(/[^ㄱ-ㅎ]|.(?![ㅏ-ㅣ])/gu, ''));

/** The 우 of 토우쿄우, which many leave out. */
const withoutHeldVowels = (hangul: string) =>
  asTyped(hangul).replace(/(?<=[ㅗㅛㅜㅠㅡ])ㅇㅜ|(?<=([ㅏ-ㅣ]))ㅇ\1/g, '');

const MOST_PARTICLES = 3;
const asParticle = (kana: string) => (kana === 'は' ? 'わ' : 'え');

/** A reading does not say which は and へ are particles, so each in turn is taken for one. */
function waysToSay(reading: string): string[] {
  const particle = /(?<=.)[はへ]/g;
  const singly = [...reading.matchAll(particle)]
    .slice(0, MOST_PARTICLES)
    .map(
      ({ 0: kana, index }) => reading.slice(0, index) + asParticle(kana) + reading.slice(index + 1),
    );
  return [reading, reading.replace(particle, asParticle), ...singly];
}

/** Koreans also read a title of kanji as hanja: 紅蓮華 is 홍련화, and 流星 is 유성. */
function asHanja(written: string): string[] {
  if (!/^\p{sc=Han}[\p{sc=Han}の]+$/u.test(written)) return [];
  const glosses: Record<string, string> = { ...kanjiGlosses(written), の: '의' };
  const syllables = [...written].map(kanji => glosses[kanji]?.match(/[가-힣](?=$|[,/(])/)?.[0]);
  if (syllables.includes(undefined)) return [];
  const jamo = syllables.join('').normalize('NFD');
  const wordInitial = jamo.replace(/^[ᄂᄅ](?=[\u1163\u1167\u1168\u116d\u1172\u1175])/, 'ᄋ');
  return [wordInitial.replace(/^ᄅ/, 'ᄂ').normalize('NFC')];
}

export function keysOf(name: string, readings: string[]): Keys {
  const written = looseKey(name);
  const read = readings.length > 0 ? readings : [name];
  const said = /[はへ]/.test(name) ? uniq(read.flatMap(waysToSay)) : read;
  const hangul = said.map(reading => looseKey(inHangul(reading)));
  const sounds = hangul.map(soundOf);
  const initials = [...hangul, ...hangul.map(withoutHeldVowels)].map(initialsOf);
  const isBorrowed = /[ァ-ヺｦ-ﾟ]|\p{sc=Latin}/u.test(name);
  return {
    parts: [
      ...[written, ...asHanja(written)].map(asTyped),
      ...sounds.map(shortened),
      // Shortened, とりのうた would no longer hold うた.
      ...sounds,
      ...initials,
    ],
    spelled: hangul.map(asTyped),
    skeletons: isBorrowed ? sounds.map(skeletonOf) : [],
  };
}

export function joinKeys(all: Keys[]): Keys {
  const joined = (kind: keyof Keys) => compact(uniq(all.flatMap(keys => keys[kind])));
  return { parts: joined('parts'), spelled: joined('spelled'), skeletons: joined('skeletons') };
}
