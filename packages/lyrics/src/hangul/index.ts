export { hangulLine } from './hangulLine';
export { kanaToHangul } from './kanaToHangul';
