import { mapValues } from 'es-toolkit/object/mapValues';
import { once } from 'es-toolkit/function/once';
import { halfVoiced, hasKatakana, inKanji, readNumeral, valueOf, voiced } from '../japanese';
import type { Lexicon } from './createLexicon';
import type { LexiconEntry } from './entry';
import { lookUp } from './lookUp';

interface Counter {
  reading: string;
  /** What follows the number in Korean. */
  korean: string;
  /** Whole readings, by number. */
  irregular?: Record<string, string>;
  /** Readings of a final digit that differ from the usual ones. */
  digits?: Record<string, string>;
  /** Whether it is voiced after さん, せん, まん and なん. */
  voices?: boolean;
}

const numbered = (readings: string, first = 1) =>
  Object.fromEntries(readings.split(' ').map((reading, index) => [first + index, reading]));

const plain = (reading: string, korean: string): Counter => ({ reading, korean });
const voicing = (reading: string, korean: string): Counter => ({ reading, korean, voices: true });
const native = (reading: string, korean: string): Counter => ({
  reading,
  korean,
  irregular: numbered(`ひと${reading} ふた${reading}`),
});

const YO = { よん: 'よ' };
const HOURS = { ...YO, なな: 'しち', きゅう: 'く' };
const DAYS = {
  ...numbered('ふつか みっか よっか いつか むいか なのか ようか ここのか とおか', 2),
  14: 'じゅうよっか',
  20: 'はつか',
  24: 'にじゅうよっか',
  数: 'すうじつ',
};
const MONTHS = plain('かげつ', '개월');

/** Counters that change sound or are also other words. The lexicon has the rest. */
const COUNTERS = new Map<string, Counter>(
  Object.entries({
    つ: {
      ...plain('つ', '개'),
      irregular: numbered('ひとつ ふたつ みっつ よっつ いつつ むっつ ななつ やっつ ここのつ'),
    },
    人: { ...plain('にん', '명'), irregular: numbered('ひとり ふたり'), digits: YO },
    日: { ...plain('にち', '일'), irregular: DAYS, digits: { なな: 'しち', きゅう: 'く' } },
    日間: { ...plain('にちかん', '일간'), irregular: mapValues(DAYS, days => `${days}かん`) },
    月: { ...plain('がつ', '월'), digits: { ...HOURS, よん: 'し' } },
    年: { ...plain('ねん', '년'), digits: YO },
    年間: { ...plain('ねんかん', '년간'), digits: YO },
    年生: { ...plain('ねんせい', '학년'), digits: YO },
    円: { ...plain('えん', '엔'), digits: YO },
    時: { ...plain('じ', '시'), digits: { ...HOURS, ぜろ: 'れい' } },
    時間: { ...plain('じかん', '시간'), digits: HOURS },
    ヶ月: MONTHS,
    ヵ月: MONTHS,
    カ月: MONTHS,
    ケ月: MONTHS,
    か月: MONTHS,
    箇月: MONTHS,
    週間: plain('しゅうかん', '주일'),
    世紀: plain('せいき', '세기'),
    光年: plain('こうねん', '광년'),
    分: plain('ふん', '분'),
    分間: plain('ふんかん', '분간'),
    秒: plain('びょう', '초'),
    歳: { ...plain('さい', '살'), irregular: { 20: 'はたち' } },
    才: plain('さい', '살'),
    歩: plain('ほ', '걸음'),
    回: plain('かい', '번'),
    個: plain('こ', '개'),
    名: plain('めい', '명'),
    曲: plain('きょく', '곡'),
    点: plain('てん', '점'),
    位: plain('い', '위'),
    話: plain('わ', '화'),
    行: plain('ぎょう', '줄'),
    頭: plain('とう', '마리'),
    羽: plain('わ', '마리'),
    ページ: plain('ぺーじ', '페이지'),
    パーセント: plain('ぱーせんと', '퍼센트'),
    本: voicing('ほん', '개 (가늘고 긴 것)'),
    匹: voicing('ひき', '마리'),
    杯: voicing('はい', '잔'),
    遍: voicing('へん', '번'),
    階: voicing('かい', '층'),
    軒: voicing('けん', '채'),
    足: voicing('そく', '켤레'),
    文字: native('もじ', '글자'),
    晩: native('ばん', '밤'),
    粒: native('つぶ', '알'),
    切れ: native('きれ', '조각'),
    筋: native('すじ', '줄기'),
    口: native('くち', '입'),
    箱: native('はこ', '상자'),
    皿: native('さら', '접시'),
    袋: native('ふくろ', '봉지'),
    束: native('たば', '다발'),
    組: native('くみ', '쌍'),
    駅: native('えき', '정거장'),
    桁: native('けた', '자리'),
    通り: native('とおり', '가지'),
    部屋: native('へや', '칸 (방)'),
    雫: native('しずく', '방울'),
  }),
);

export const isCounter = (spelling: string) => COUNTERS.has(spelling);

/** Which endings of a number turn into っ, by the counter's first sound. */
const DOUBLING: [counter: RegExp, number: RegExp][] = [
  [/^[かきくけこはひふへほ]/, /(いち|ろく|はち|じゅう|ゃく)$/],
  [/^[さしすせそたちつてとサシスセソタチツテト]/, /(いち|はち|じゅう)$/],
  [/^[カキクケコパピプペポ]/, /(ろく|じゅう|ゃく)$/],
];

function readCount(numeral: string, spelling: string, counter: Omit<Counter, 'korean'>): string {
  const irregular = counter.irregular?.[valueOf(numeral) || numeral];
  if (irregular) return irregular;
  const number = readNumeral(numeral).replace(
    /(よん|なな|きゅう|ぜろ)$/,
    digit => counter.digits?.[digit] ?? digit,
  );
  const isLoanword = hasKatakana(spelling.slice(-2)) && counter !== MONTHS;
  const sound = isLoanword ? spelling : counter.reading;
  if (DOUBLING.some(([first, last]) => first.test(sound) && last.test(number))) {
    return `${number.slice(0, -1)}っ${halfVoiced(counter.reading)}`;
  }
  const followsN =
    !isLoanword && (/[^よ]ん$/.test(number) || (number.endsWith('ん') && sound.startsWith('ふん')));
  if (!followsN) return number + counter.reading;
  return number + (counter.voices ? voiced : halfVoiced)(counter.reading);
}

const VAGUE_IN_KOREAN: Record<string, string> = {
  何: '몇',
  幾: '몇',
  数: '몇',
  十: '십',
  百: '백',
  千: '천',
  万: '만',
  億: '억',
  兆: '조',
  零: '0',
};

/** Created on first use, because loading the locale slows every start. */
const getMyriadFormat = once(
  () => new Intl.NumberFormat('ko', { notation: 'compact', maximumSignificantDigits: 15 }),
);

function formatInKorean(numeral: string): string {
  const value = valueOf(numeral);
  if (/^[一二三四五六七八九]{2}$/.test(numeral)) return [...numeral].map(valueOf).join('~');
  if (Number.isNaN(value))
    return `${[...numeral].map(part => VAGUE_IN_KOREAN[part] ?? valueOf(part)).join('')} `;
  return value && value % 1e4 === 0 ? `${getMyriadFormat().format(value)} ` : String(value);
}

/**
 * A number with its counter, or alone, as an entry: the lexicon's own (二人) or one made for it
 * (3本). Its meaning is empty when nothing says what the counter counts.
 */
export function countedEntry(
  lexicon: Lexicon,
  numeral: string,
  { spelling, reading } = { spelling: '', reading: '' },
): LexiconEntry {
  const counter = COUNTERS.get(spelling);
  const lemma = inKanji(numeral) + spelling;
  const sound = readCount(numeral, spelling, counter ?? { reading });
  // 百合 and 八重 only look like counts.
  const isWord = !counter && lemma === numeral + spelling;
  const spelledAlike = lexicon.spelled(lemma);
  const listed = spelledAlike.find(entry => entry.reading === sound) ?? (isWord && spelledAlike[0]);
  if (listed) return listed;

  const unit = lookUp(lexicon, {
    spelling,
    reading: counter?.reading ?? reading,
    pos: ['counter'],
  })?.entry;
  const ofUnit = unit?.pos === 'counter' ? unit.meaningKo.replace(/^(?=[^~]*$)/, '~') : '';
  const pattern = counter ? `~${counter.korean}` : ofUnit;
  return {
    lemma,
    reading: sound,
    variants: [],
    pos: 'numeral',
    jlpt: spelling ? (unit?.jlpt ?? 'none') : 'N5',
    meaningKo: (spelling ? pattern : '숫자 ~').replaceAll('~', formatInKorean(numeral)).trim(),
  };
}
