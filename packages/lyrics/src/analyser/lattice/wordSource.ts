import { groupBy } from 'es-toolkit';
import { hasHiragana } from '../../japanese';
import type { LexiconEntry, PartOfSpeech } from '../../lexicon';
import { candidateOf, NOUN, uninflected, type Candidate } from '../morpheme';
import type { Inflection } from './inflections';
import { CLASS } from './ipadic';
import type { Source } from './vocabulary';

export interface PricedWord extends Pick<LexiconEntry, 'reading' | 'pos'> {
  cost: number;
  entry?: LexiconEntry;
}

/** Words in dictionary form, from outside IPADIC. */
export interface WordList {
  hasPrefix(prefix: string): boolean;
  hasStem(stem: string): boolean;
  spelled(spelling: string): PricedWord[];
}

const TAGS: Partial<Record<PartOfSpeech, [tag: string, ...classes: number[]]>> = {
  noun: [NOUN, CLASS.noun],
  'suru-noun': ['名詞,サ変接続', CLASS.suruNoun],
  'na-adjective': ['名詞,形容動詞語幹', CLASS.naAdjective],
  pronoun: ['名詞,代名詞,一般', CLASS.pronoun],
  numeral: ['名詞,副詞可能', CLASS.adverbialNoun],
  name: ['名詞,固有名詞,一般', CLASS.name],
  adverb: ['副詞,一般', CLASS.adverb, CLASS.particleAdverb],
  adnominal: ['連体詞', CLASS.adnominal],
  conjunction: ['接続詞', CLASS.conjunction],
  interjection: ['感動詞', CLASS.interjection],
  expression: ['感動詞', CLASS.interjection],
  prefix: ['接頭詞,名詞接続', CLASS.prefix],
  suffix: ['名詞,接尾,一般', CLASS.suffix],
  counter: ['名詞,接尾,助数詞', CLASS.counter],
};

export const tagOf = (pos: PartOfSpeech) => TAGS[pos]?.[0] ?? '助詞';

export function prefixesOf(spellings: string[]): Set<string> {
  const prefixes = new Set<string>();
  for (const spelling of spellings) {
    for (let prefix = spelling; prefix && !prefixes.has(prefix); prefix = prefix.slice(0, -1)) {
      prefixes.add(prefix);
    }
  }
  return prefixes;
}

export function asItStands(
  spelling: string,
  { reading, pos, cost, entry }: PricedWord,
): Candidate[] {
  const [tag, ...classes] = TAGS[pos] ?? [''];
  const morpheme = uninflected(spelling, reading, tag, entry);
  return classes.map(kind => candidateOf(morpheme, kind, cost));
}

function inflected(stem: string, word: PricedWord, inflection: Inflection): Candidate {
  const { listed, ending, base, model, conjugation, form, extraCost } = inflection;
  const sound = word.reading.slice(0, -listed.length);
  const morpheme = {
    spelling: stem + ending,
    reading: sound + ending,
    base: stem + base,
    baseReading: sound + base,
    tag: model.morpheme.tag,
    conjugation,
    form,
    entry: base === listed ? word.entry : undefined,
    cache: undefined,
  };
  return {
    morpheme,
    left: model.left,
    right: model.right,
    cost: word.cost + extraCost,
    surcharge: undefined,
  };
}

/** Offers a list's words, in all their forms, as if IPADIC had them. */
export function wordSource(words: WordList, inflections: Inflection[]): Source {
  const byEnding = new Map(
    Object.entries(groupBy(inflections, ({ ending }) => ending)).map(([ending, forms]) => [
      ending,
      Object.entries(groupBy(forms, ({ listed }) => listed)),
    ]),
  );
  const endingPrefixes = prefixesOf([...byEnding.keys()]).add('');
  const longestEnding = Math.max(...inflections.map(({ ending }) => ending.length));

  function cuts(spelling: string) {
    const found: [stem: string, ending: string][] = [];
    for (let at = spelling.length; at > 0 && at >= spelling.length - longestEnding; at--) {
      const ending = spelling.slice(at);
      const stem = endingPrefixes.has(ending) && spelling.slice(0, at);
      if (stem && words.hasStem(stem)) found.push([stem, ending]);
      if (!hasHiragana(spelling.charAt(at - 1))) break;
    }
    return found;
  }

  return {
    hasPrefix: prefix => words.hasPrefix(prefix) || cuts(prefix).length > 0,
    spelled(spelling) {
      const candidates: Candidate[] = [];
      for (const word of words.spelled(spelling)) candidates.push(...asItStands(spelling, word));
      for (const [stem, ending] of cuts(spelling)) {
        for (const [listed, forms] of byEnding.get(ending) ?? []) {
          for (const word of words.spelled(stem + listed)) {
            for (const form of forms)
              if (form.pos === word.pos) candidates.push(inflected(stem, word, form));
          }
        }
      }
      return candidates;
    },
  };
}
