import { groupBy } from 'es-toolkit/array/groupBy';
import {
  createTrie,
  findNode,
  getValue,
  hasPrefix,
  insertKey,
  setValue,
} from '../../dictionary/trie';
import { isHiraganaUnit } from '../../japanese';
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

const CATEGORIES = new Map<PartOfSpeech, { tag: string; classes: number[] }>([
  ['noun', { tag: NOUN, classes: [CLASS.noun] }],
  ['suru-noun', { tag: '名詞,サ変接続', classes: [CLASS.suruNoun] }],
  ['na-adjective', { tag: '名詞,形容動詞語幹', classes: [CLASS.naAdjective] }],
  ['pronoun', { tag: '名詞,代名詞,一般', classes: [CLASS.pronoun] }],
  ['numeral', { tag: '名詞,副詞可能', classes: [CLASS.adverbialNoun] }],
  ['name', { tag: '名詞,固有名詞,一般', classes: [CLASS.name] }],
  ['adverb', { tag: '副詞,一般', classes: [CLASS.adverb, CLASS.particleAdverb] }],
  ['adnominal', { tag: '連体詞', classes: [CLASS.adnominal] }],
  ['conjunction', { tag: '接続詞', classes: [CLASS.conjunction] }],
  ['interjection', { tag: '感動詞', classes: [CLASS.interjection] }],
  ['expression', { tag: '感動詞', classes: [CLASS.interjection] }],
  ['prefix', { tag: '接頭詞,名詞接続', classes: [CLASS.prefix] }],
  ['suffix', { tag: '名詞,接尾,一般', classes: [CLASS.suffix] }],
  ['counter', { tag: '名詞,接尾,助数詞', classes: [CLASS.counter] }],
]);

export const getTag = (pos: PartOfSpeech) => CATEGORIES.get(pos)?.tag ?? '助詞';

/** Adds nothing for a word that inflects. */
export function addUninflected(
  candidates: Candidate[],
  spelling: string,
  { reading, pos, cost, entry }: PricedWord,
): void {
  const category = CATEGORIES.get(pos);
  if (!category) return;
  const morpheme = uninflected(spelling, reading, category.tag, entry);
  for (const kind of category.classes) candidates.push(candidateOf(morpheme, kind, cost));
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

/** The inflections of each ending, grouped by how their entries end. */
function indexEndings(inflections: Inflection[]) {
  const endings = createTrie();
  // Index 0 is for the prefixes that are no whole ending.
  const groups: { listed: string; forms: Inflection[] }[][] = [[]];
  for (const [ending, all] of Object.entries(groupBy(inflections, ({ ending }) => ending))) {
    const byListed = groupBy(all, ({ listed }) => listed);
    setValue(endings, insertKey(endings, ending), groups.length);
    groups.push(Object.entries(byListed).map(([listed, forms]) => ({ listed, forms })));
  }
  return { endings, groups };
}

/** Offers a list's words, in all their forms, as if IPADIC had them. */
export function createWordSource(words: WordList, inflections: Inflection[]): Source {
  const { endings, groups } = indexEndings(inflections);
  const maxEndingLength = Math.max(...inflections.map(({ ending }) => ending.length));

  /** An ending is all hiragana, and a stem is never empty. */
  function getMinStemLength(spelling: string): number {
    const limit = Math.max(spelling.length - maxEndingLength, 1);
    let length = spelling.length;
    while (length > limit && isHiraganaUnit(spelling.charCodeAt(length - 1))) length--;
    return length;
  }

  function addInflected(candidates: Candidate[], stem: string, ending: string): void {
    const group = groups[getValue(endings, findNode(endings, ending))];
    if (!group?.length || !words.hasStem(stem)) return;
    for (const { listed, forms } of group) {
      for (const word of words.spelled(stem + listed)) {
        for (const form of forms)
          if (form.pos === word.pos) candidates.push(inflected(stem, word, form));
      }
    }
  }

  return {
    hasPrefix(prefix) {
      if (words.hasPrefix(prefix)) return true;
      for (let length = getMinStemLength(prefix); length <= prefix.length; length++) {
        if (hasPrefix(endings, prefix.slice(length)) && words.hasStem(prefix.slice(0, length)))
          return true;
      }
      return false;
    },
    spelled(spelling) {
      const candidates: Candidate[] = [];
      for (const word of words.spelled(spelling)) addUninflected(candidates, spelling, word);
      const minStemLength = getMinStemLength(spelling);
      for (let length = spelling.length; length >= minStemLength; length--)
        addInflected(candidates, spelling.slice(0, length), spelling.slice(length));
      return candidates;
    },
  };
}
