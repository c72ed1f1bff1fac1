export { MAX_DICTIONARY_BYTES } from './archive';
export { readYomitan, type YomitanDictionary } from './readYomitan';
export type { Suggestion } from './suggestions';
