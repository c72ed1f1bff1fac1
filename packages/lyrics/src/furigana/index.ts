export { cutsOf } from './cutsOf';
export { alignFurigana } from './alignFurigana';
export { getKanjiReadings, loadKanjiIndex } from './kanjiIndex';
export { splitByKanji } from './splitByKanji';
