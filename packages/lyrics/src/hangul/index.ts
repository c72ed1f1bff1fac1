export { transcribeLine } from './transcribeLine';
export { kanaToHangul } from './kanaToHangul';
