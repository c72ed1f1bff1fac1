const DIGITS = '〇一二三四五六七八九';
const DIGIT_READINGS = [
  'ぜろ',
  'いち',
  'に',
  'さん',
  'よん',
  'ご',
  'ろく',
  'なな',
  'はち',
  'きゅう',
];

const UNITS = [
  { kanji: '兆', size: 1e12, reading: 'ちょう' },
  { kanji: '億', size: 1e8, reading: 'おく' },
  { kanji: '万', size: 1e4, reading: 'まん' },
  { kanji: '千', size: 1e3, reading: 'せん' },
  { kanji: '百', size: 100, reading: 'ひゃく' },
  { kanji: '十', size: 10, reading: 'じゅう' },
];

const READINGS = new Map([
  ...DIGIT_READINGS.map((reading, digit) => [DIGITS.charAt(digit), reading] as const),
  ...UNITS.map(({ kanji, reading }) => [kanji, reading] as const),
  ...Object.entries({ 何: 'なん', 数: 'すう', 幾: 'いく', 零: 'れい', 点: 'てん' }),
]);

const SOUND_CHANGES: [RegExp, string][] = [
  [/(さん|なん)ひゃく/g, '$1びゃく'],
  [/(ろ)くひゃく|(は)ちひゃく/g, '$1$2っぴゃく'],
  [/(さん|なん)せん/g, '$1ぜん'],
  [/(?:(い|は)ち|(じゅ)う)(?=せん|ちょう|てん)/g, '$1$2っ'],
];

const digitByDigit = (digits: string) =>
  digits.replace(/\d/g, digit => DIGITS.charAt(Number(digit)));

/** The value of 二十三, 二〇二〇, 1,000 or 3万. NaN for 何十. */
export function valueOf(numeral: string): number {
  const unit = UNITS.find(({ kanji }) => numeral.includes(kanji));
  if (!unit) {
    return Number(
      numeral
        .replaceAll(',', '')
        .replace(/[〇一二三四五六七八九]/g, digit => String(DIGITS.indexOf(digit))),
    );
  }
  const at = numeral.indexOf(unit.kanji);
  return (at ? valueOf(numeral.slice(0, at)) : 1) * unit.size + valueOf(numeral.slice(at + 1));
}

function wholeInKanji(value: number): string {
  const unit = UNITS.find(({ size }) => value >= size);
  if (!unit) return DIGITS.charAt(value);
  const [count, rest] = [Math.floor(value / unit.size), value % unit.size];
  return (
    (count > 1 || unit.size > 1e3 ? wholeInKanji(count) : '') +
    unit.kanji +
    (rest ? wholeInKanji(rest) : '')
  );
}

/** The standard spelling of a numeral: 23 → 二十三. */
export function inKanji(numeral: string): string {
  const value = valueOf(numeral);
  if (value === 0) return '零';
  // 二三 is "two or three".
  if (/^[一-鿿]+$/.test(numeral) && (numeral.length < 3 || /[十百千万]/.test(numeral)))
    return numeral;
  const [, whole, fraction] = /^(\d{1,15})(?:\.(\d+))?$/.exec(String(value)) ?? [];
  if (!whole) return digitByDigit(numeral);
  return wholeInKanji(Number(whole)) + (fraction ? `点${digitByDigit(fraction)}` : '');
}

export function readNumeral(numeral: string): string {
  const plain = [...inKanji(numeral)].map(kanji => READINGS.get(kanji) ?? '').join('');
  return SOUND_CHANGES.reduce((reading, [from, to]) => reading.replace(from, to), plain);
}
