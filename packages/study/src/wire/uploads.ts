import { Refusal } from './refusal';

/** As Windows counts it, so that a file shown as 9.9 MB passes a 10 MB limit. */
export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_UPLOAD_BYTES = {
  lyrics: BYTES_PER_MEGABYTE,
  corrections: BYTES_PER_MEGABYTE,
  artwork: 10 * BYTES_PER_MEGABYTE,
  /** Enough for years of releases. The command line accepts a whole songbook. */
  releaseList: 5 * BYTES_PER_MEGABYTE,
};

export type UploadKind = keyof typeof MAX_UPLOAD_BYTES;

const MESSAGE_SUBJECTS: Record<UploadKind, string> = {
  lyrics: '가사는',
  corrections: '교정 파일은',
  artwork: '앨범 이미지는',
  releaseList: '목록 파일은',
};

/**
 * The desk's pages also call this before sending, because a browser reports a response that
 * arrives in mid-upload as a network error.
 */
export function checkUploadSize(kind: UploadKind, byteLength: number): void {
  if (byteLength <= MAX_UPLOAD_BYTES[kind]) return;
  const megabytes = MAX_UPLOAD_BYTES[kind] / BYTES_PER_MEGABYTE;
  throw new Refusal('too_large', `${MESSAGE_SUBJECTS[kind]} ${megabytes}MB까지 올릴 수 있어요.`);
}
