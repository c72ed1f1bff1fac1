export { decodeText } from './decodeText';
export { MAX_LYRIC_FILE_BYTES, readLyrics, type SourceLine } from './readLyrics';
