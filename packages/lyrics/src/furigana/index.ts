export { cutsOf } from './cutsOf';
export { furiganaOf } from './furiganaOf';
export { readingsOfKanji, splitByKanji } from './splitByKanji';
