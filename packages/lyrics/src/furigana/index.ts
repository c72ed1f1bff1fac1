export { furiganaOf } from './furiganaOf';
export { readingsOfKanji, splitByKanji } from './splitByKanji';
