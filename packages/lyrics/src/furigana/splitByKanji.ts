import { withModernKanji } from '../japanese';
import { getKanjiSounds } from './kanjiIndex';

/** Words whose reading belongs to the whole, although their kanji's readings happen to fit. */
// prettier-ignore
const UNSPLIT = new Map(Object.entries({
  一人: 'ひとり', 二人: 'ふたり', 薔薇: 'ばら', 今年: 'ことし', 時計: 'とけい', 部屋: 'へや',
  真似: 'まね', 景色: 'けしき', 息子: 'むすこ', 迷子: 'まいご', 上手: 'じょうず', 相撲: 'すもう',
  二日: 'ふつか', 何処: 'どこ', 此処: 'ここ', 其処: 'そこ', 貴方: 'あなた', 彼方: 'かなた',
  博士: 'はかせ', 波止場: 'はとば', 八百屋: 'やおや', 名残: 'なごり', 木綿: 'もめん',
  素人: 'しろうと', 息吹: 'いぶき',
}));

const LONGEST_RUN = 16;

function shareReading(run: string, reading: string): string[] | undefined {
  const [kanji] = run;
  if (!kanji) return reading ? undefined : [];
  for (const sound of getKanjiSounds(kanji, reading.charAt(0))) {
    if (!reading.startsWith(sound)) continue;
    const rest = shareReading(run.slice(kanji.length), reading.slice(sound.length));
    if (rest) return [sound, ...rest];
  }
  return undefined;
}

/** Each kanji's share of the reading of a run of kanji, if they all have one. */
export function splitByKanji(run: string, reading: string): string[] | undefined {
  if (run.length > LONGEST_RUN || UNSPLIT.get(run) === reading) return undefined;
  const expanded = run.includes('々') ? run.replace(/(.)々/gu, '$1$1') : run;
  return shareReading(withModernKanji(expanded), reading);
}
