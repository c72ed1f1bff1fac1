export { decodeText } from './decodeText';
export { MAX_LYRIC_FILE_BYTES } from './limits';
export type { SourceLine } from './passages';
export { readLyrics } from './readLyrics';
