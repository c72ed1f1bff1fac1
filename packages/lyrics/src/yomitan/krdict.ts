import { findElements, textOf } from './structuredContent';
import type { Finding } from './suggestions';

/** かしょく【華燭・花燭】, or a bare word. */
const EQUIVALENT = /^([^【】()（）]+)(?:【([^【】]+)】)?$/;
const GRAMMAR_TAG = /語尾|助詞|接辞/;
/** Not in 愛する or すする, which are verbs of their own. */
const NOUN_WITH_SURU = /[\p{sc=Han}ァ-ー]{2}(する)$/u;
/** KRDICT gives its commonest words three stars, and a star outweighs a few places in the entry. */
const PLACES_PER_STAR = 3;
/** 약속 should come before 약속하다, which is found under 約束する. */
const DERIVED_RANK = 100;

/** The する or だ that KRDICT adds to match a Korean verb or adjective; a lemma has neither. */
function addedEnding(term: string, tags: string): string {
  if (tags.includes('形容詞') && term.endsWith('だ')) return 'だ';
  return NOUN_WITH_SURU.exec(term)?.[1] ?? '';
}

/** Turns a Korean word's entry around: each Japanese equivalent gets that word as a meaning. */
export function invertEntry(korean: string, tags: string, glossary: unknown[]): Finding[] {
  if (GRAMMAR_TAG.test(tags) || !/^[가-힣]/.test(korean)) return [];
  const stars = tags.split('⭐').length - 1;
  const senses = findElements(
    glossary,
    ({ tag, lang, style }) => tag === 'span' && lang === 'ja' && !style,
  );

  return senses
    .flatMap(sense => textOf(sense).split('。'))
    .flatMap((equivalent, place) => {
      const [, kana, spellings = kana] = EQUIVALENT.exec(equivalent.trim()) ?? [];
      if (!kana || !spellings) return [];
      return (spellings === kana ? [kana] : spellings.split('・')).map(term => {
        const ending = addedEnding(term, tags);
        const lemma = (text: string) => text.slice(0, text.length - ending.length);
        const rank = place - stars * PLACES_PER_STAR + (ending ? DERIVED_RANK : 0);
        return { term: lemma(term), reading: lemma(kana), meaningKo: korean, rank };
      });
    });
}
