export { cutsOf } from './cutsOf';
export { furiganaOf } from './furiganaOf';
export { preloadKanjiReadings, readingsOfKanji, splitByKanji } from './splitByKanji';
