export { decodeText } from './decodeText';
export type { SourceLine } from './passages';
export { readLyrics } from './readLyrics';
