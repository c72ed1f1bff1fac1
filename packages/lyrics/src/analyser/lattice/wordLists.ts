import type { Dictionary } from '../../dictionary';
import { buildStringSet, hasString } from '../../dictionary/stringSet';
import { hasHiragana, hasKanji, vowelOf, withModernKanji } from '../../japanese';
import {
  difficultyOf,
  hasSpelling,
  inflects,
  isAffix,
  isVerb,
  spellingsOf,
  type Lexicon,
  type LexiconEntry,
  type PartOfSpeech,
} from '../../lexicon';
import type { PricedWord, WordList } from './wordSource';

// Costs are on IPADIC's scale, where an everyday noun is about 5,500 and a verb about 7,500.
const USUAL_COST = 6500;
const COSTS: Partial<Record<PartOfSpeech, number>> = {
  conjunction: 8000,
  name: 8000,
  expression: 9000,
  prefix: 10000,
  suffix: 10500,
  counter: 11000,
};

function getListedCost(spelling: string, entry: LexiconEntry): number {
  const usual = isVerb(entry.pos) ? 8500 : (COSTS[entry.pos] ?? USUAL_COST);
  if (spelling.length === 1)
    return usual + (hasKanji(spelling) ? 1500 : 3500) + 300 * difficultyOf(entry);
  // 彼の is hardly ever あの.
  if (hasKanji(spelling) && !hasKanji(entry.lemma))
    return usual + (hasHiragana(spelling) ? 2500 : 0);
  if (hasKanji(spelling) || !hasHiragana(spelling)) return usual - 500;
  // Long runs of kana rarely spell a word by chance, and easy words are the ones left in kana.
  const unlisted = hasSpelling(entry, spelling) ? 0 : 1200;
  // あいたい is 会いたい rather than 相対.
  if (unlisted && /[たな]い$/.test(spelling) && !inflects(entry.pos))
    return usual + 1000 * difficultyOf(entry);
  return usual + unlisted + 300 * difficultyOf(entry) - 400 * Math.min(spelling.length - 2, 4);
}

/** Whether lyrics might spell the entry in hiragana although it does not list that spelling. */
const mayBeInKana = (entry: LexiconEntry) =>
  !isAffix(entry.pos) &&
  !hasSpelling(entry, entry.reading) &&
  difficultyOf(entry) <= 2 * (entry.reading.length - 1);

/** Whether some verb or adjective is this plus an ending of one or two kana. */
function createStemTest(entries: LexiconEntry[]): WordList['hasStem'] {
  const stems: string[] = [];
  for (const entry of entries.filter(({ pos }) => inflects(pos))) {
    for (const spelling of [entry.reading, ...spellingsOf(entry).map(withModernKanji)]) {
      stems.push(spelling.slice(0, -1));
      if (entry.pos !== 'godan') stems.push(spelling.slice(0, -2));
    }
  }
  const stemSet = buildStringSet(stems);
  return stem => hasString(stemSet, stem);
}

const priceEntry = (spelling: string, entry: LexiconEntry): PricedWord => ({
  reading: entry.reading,
  pos: entry.pos,
  cost: getListedCost(spelling, entry),
});

export function createShippedWordList(entries: LexiconEntry[], lexicon: Lexicon): WordList {
  return {
    hasPrefix: lexicon.hasPrefix,
    hasStem: createStemTest(entries),
    spelled(spelling) {
      const words: PricedWord[] = [];
      for (const entry of lexicon.spelled(spelling)) words.push(priceEntry(spelling, entry));
      for (const entry of lexicon.read(spelling))
        if (mayBeInKana(entry)) words.push(priceEntry(spelling, entry));
      return words;
    },
  };
}

/** The editor's words undercut all others, except that 光(こう) must not capture every 光. */
export function createOwnWordList(entries: LexiconEntry[], lexicon: Lexicon): WordList {
  const discount = (spelling: string) => {
    const weight = hasKanji(spelling) || !hasHiragana(spelling) ? 7000 : 2500;
    return weight * (spelling.length - 1);
  };
  return {
    hasPrefix: lexicon.hasPrefix,
    hasStem: createStemTest(entries),
    spelled: spelling =>
      lexicon.spelled(spelling).map(entry => ({
        reading: entry.reading,
        pos: entry.pos,
        cost: getListedCost(spelling, entry) - discount(spelling),
        entry,
      })),
  };
}

/** Kanji with okurigana. JMdict's phrases, which hold particles, are better read word by word. */
const SINGLE_WORD =
  /^\p{sc=Han}+(?:[いきぎしちびみりえけげせてべめれっ]\p{sc=Han}+)?(?:[^\P{sc=Hira}はがをにのともでへ]\p{sc=Hira}{0,3})?$/u;

function guessPartsOfSpeech(spelling: string, reading: string): PartOfSpeech[] {
  if (!hasHiragana(spelling)) return ['noun'];
  if (/[すず]る$/.test(spelling)) return ['irregular-verb'];
  if (spelling.endsWith('る') && /[ie]/.test(vowelOf(reading.slice(-2, -1)) ?? '')) {
    return hasKanji(spelling.slice(-2)) && reading.length > 2 ? ['godan'] : ['ichidan'];
  }
  if (/[うくぐすつぬぶむる]$/.test(spelling)) return ['godan'];
  if (spelling.endsWith('い')) return ['i-adjective', 'noun'];
  if (spelling.endsWith('か')) return ['na-adjective'];
  return /[たてだなばず]$/.test(spelling) ? [] : ['noun'];
}

/** The last resort before guessing, so it is priced above every other word. */
export function createJmdictWordList(dictionary: Dictionary): WordList {
  return {
    hasPrefix: prefix => dictionary.hasPrefix(prefix) && SINGLE_WORD.test(prefix),
    hasStem: stem => dictionary.hasOkurigana(stem) && SINGLE_WORD.test(stem),
    spelled(spelling) {
      const words: PricedWord[] = [];
      const found = dictionary.spelled(spelling);
      if (!found.length || !SINGLE_WORD.test(spelling)) return words;
      for (const { reading, isCommon } of found) {
        for (const pos of guessPartsOfSpeech(spelling, reading))
          words.push({ reading, pos, cost: isCommon ? 12000 : 13500 });
      }
      return words;
    },
  };
}
