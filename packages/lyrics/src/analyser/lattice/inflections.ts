import { withVowel } from '../../japanese';
import type { PartOfSpeech } from '../../lexicon';
import { POTENTIAL_VERB, type Candidate } from '../morpheme';
import type { Ipadic } from './ipadic';

/** One form of a kind of word, which behaves like the same form of a word that IPADIC knows. */
export interface Inflection {
  pos: PartOfSpeech;
  /** How the entry ends, and what stands there in this form. */
  listed: string;
  ending: string;
  /** How the form's own base ends: える for the potential 笑え(ない). */
  base: string;
  model: Candidate;
  conjugation: string;
  form: string;
  extraCost: number;
}

const ICHIDAN_STEM = '育て';
const ICHIDAN_ENDINGS = ['る', '', 'よ', 'れ', 'ろ', 'りゃ', 'ん'];
const ADJECTIVE_ENDINGS = [
  'い',
  '',
  'から',
  'かろ',
  'かっ',
  'く',
  'くっ',
  'き',
  'けれ',
  'かれ',
  'けりゃ',
];

/** A model word's stem and its endings, the dictionary's first. */
const MODELS: [PartOfSpeech, stem: string, endings: string[]][] = [
  ['godan', '笑', [...'うわおいっえ']],
  ['godan', '歩', [...'くかこきいけ', 'きゃ']],
  ['godan', '泳', [...'ぐがごぎいげ', 'ぎゃ']],
  ['godan', '話', [...'すさそしせ', 'しゃ']],
  ['godan', '勝', [...'つたとちって', 'ちゃ']],
  ['godan', '死', [...'ぬなのにんね', 'にゃ']],
  ['godan', '遊', [...'ぶばぼびんべ', 'びゃ']],
  ['godan', '読', [...'むまもみんめ', 'みゃ']],
  ['godan', '眠', [...'るらろりっれん', 'りゃ']],
  ['ichidan', ICHIDAN_STEM, ICHIDAN_ENDINGS],
  ['irregular-verb', '察', ['する', 'す', 'し', 'しよ', 'せ', 'すれ', 'せよ', 'しろ']],
  ['irregular-verb', '演', ['ずる', 'ず', 'ぜ', 'ぜよ', 'ずれ']],
  ['i-adjective', '丸', [...ADJECTIVE_ENDINGS, 'し']],
  ['i-adjective', '悲', ADJECTIVE_ENDINGS.map(ending => `し${ending}`)],
];

/** 思ふ, 思ひ, 思はず */
const OLD_KANA: Record<string, string> = { う: 'ふ', い: 'ひ', わ: 'は', え: 'へ' };

/** Today's ichidan verbs once ended in u and uる: 流る(る), 燃ゆ(る), 出づ(る). */
const NIDAN: [PartOfSpeech, listed: string, classical: string][] = [
  ...[...'けげせてでねべめれきぎちびみり'].map((kana): [PartOfSpeech, string, string] => [
    'ichidan',
    `${kana}る`,
    withVowel(kana, 'u'),
  ]),
  ['ichidan', 'える', 'ゆ'],
  ['ichidan', 'いる', 'ゆ'],
  ['ichidan', 'じる', 'づ'],
  ['irregular-verb', 'づ', 'づ'],
  ['irregular-verb', 'づ', 'ず'],
];

const POTENTIAL_COST = 1500;
const CLASSICAL_COST = 2500;

export function listInflections(ipadic: Ipadic): Inflection[] {
  const like = (stem: string, listed: string, ending: string) =>
    ipadic
      .spelled(stem + ending)
      .filter(({ morpheme }) => morpheme.base === stem + listed && morpheme.tag.endsWith(',自立'))
      .map(model => ({
        listed,
        ending,
        base: listed,
        model,
        conjugation: model.morpheme.conjugation,
        form: model.morpheme.form,
        extraCost: 0,
      }));

  const regular = MODELS.flatMap(([pos, stem, endings]) =>
    endings.flatMap(ending => like(stem, endings[0] ?? '', ending).map(form => ({ ...form, pos }))),
  );
  const ichidan = regular.filter(({ pos }) => pos === 'ichidan');

  const potential = [...'うくぐすつぬぶむる'].flatMap(listed => {
    const e = withVowel(listed, 'e');
    return ichidan
      .filter(({ form }) => !form.startsWith('命令'))
      .map((form): Inflection => ({
        ...form,
        pos: 'godan',
        listed,
        ending: e + form.ending,
        base: `${e}る`,
        conjugation: POTENTIAL_VERB,
        extraCost: POTENTIAL_COST,
      }));
  });

  const oldKana = regular.flatMap(form => {
    const ending = form.listed === 'う' && OLD_KANA[form.ending];
    return ending ? { ...form, ending, extraCost: CLASSICAL_COST } : [];
  });

  const nidan = NIDAN.flatMap(([pos, listed, classical]) =>
    like(ICHIDAN_STEM, 'る', 'る').flatMap(plain => [
      {
        ...plain,
        pos,
        listed,
        base: listed,
        ending: `${classical}る`,
        form: '体言接続',
        extraCost: 1000,
      },
      {
        ...plain,
        pos,
        listed,
        base: listed,
        ending: classical,
        form: '文語基本形',
        extraCost: CLASSICAL_COST,
      },
    ]),
  );

  return [...regular, ...potential, ...oldKana, ...nidan];
}
