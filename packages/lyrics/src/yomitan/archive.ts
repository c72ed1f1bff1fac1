import { Refusal } from '@hansojeol/study';
import AdmZip from 'adm-zip';
import { minBy, sortBy, sum } from 'es-toolkit';

const MEGABYTE = 1024 * 1024;
export const MAX_DICTIONARY_BYTES = 100 * MEGABYTE;
const MAX_UNPACKED_BYTES = 512 * MEGABYTE;
const MAX_BANK_BYTES = 64 * MEGABYTE;
const MAX_FILES = 20_000;
const MAX_DEPTH = 64;

const INDEX = 'index.json';
const BANK = /^term_(?:meta_)?bank_(\d+)\.json$/;

const BYTE = {
  quote: 34,
  backslash: 92,
  openArray: 91,
  closeArray: 93,
  openObject: 123,
  closeObject: 125,
};

/** A JSON file of the archive, which is unpacked only when it is read. */
export interface PackedJson {
  name: string;
  read: () => unknown;
}

function checkSize(bytes: number, limit: number, subject: string): void {
  if (bytes > limit) {
    throw new Refusal('too_large', `${subject} ${limit / MEGABYTE}MB를 넘어서 가져올 수 없어요.`);
  }
}

function orRefuse<Result>(read: () => Result, message: string): Result {
  try {
    return read();
  } catch (cause) {
    throw new Refusal('invalid', message, { cause });
  }
}

/** Counted on the bytes, since parsing millions of open brackets would itself take gigabytes. */
function nestsTooDeeply(json: Uint8Array): boolean {
  let depth = 0;
  let inString = false;
  for (let index = 0; index < json.length && depth <= MAX_DEPTH; index++) {
    const byte = json[index];
    if (byte === BYTE.backslash) index++;
    else if (byte === BYTE.quote) inString = !inString;
    else if (inString) continue;
    else if (byte === BYTE.openArray || byte === BYTE.openObject) depth++;
    else if (byte === BYTE.closeArray || byte === BYTE.closeObject) depth--;
  }
  return depth > MAX_DEPTH;
}

function readJson(entry: AdmZip.IZipEntry): unknown {
  const damaged = `사전 안의 ${entry.name} 파일이 손상되어서 읽을 수 없어요.`;
  const bytes = orRefuse(() => entry.getData(), damaged);
  if (nestsTooDeeply(bytes)) {
    throw new Refusal(
      'too_large',
      `사전 안의 ${entry.name} 파일이 ${MAX_DEPTH}단계보다 깊게 중첩되어 있어요.`,
    );
  }
  return orRefuse(
    () => JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)),
    damaged,
  );
}

function listEntries(zip: Uint8Array): AdmZip.IZipEntry[] {
  checkSize(zip.length, MAX_DICTIONARY_BYTES, '사전 파일이');
  const unreadable = 'zip 파일이 아니거나 손상되어서 열 수 없어요.';
  const archive = orRefuse(() => new AdmZip(zip), unreadable);
  if (archive.getEntryCount() > MAX_FILES) {
    throw new Refusal('too_large', `사전 안의 파일이 ${MAX_FILES}개를 넘어서 가져올 수 없어요.`);
  }
  return orRefuse(() => archive.getEntries(), unreadable);
}

/** A dictionary's index and banks, also when someone has zipped them again inside their folder. */
export function openArchive(zip: Uint8Array): { index: PackedJson; banks: PackedJson[] } {
  const entries = listEntries(zip);
  const index = minBy(
    entries.filter(({ name }) => name === INDEX),
    ({ entryName }) => entryName.length,
  );
  if (!index)
    throw new Refusal('invalid', `${INDEX} 파일이 없어서 Yomitan 사전으로 읽을 수 없어요.`);

  const folder = index.entryName.slice(0, -INDEX.length);
  const banks = entries.filter(
    ({ name, entryName }) => BANK.test(name) && entryName === folder + name,
  );
  // adm-zip never unpacks more than an entry declares, so these sizes can be relied on.
  const sizes = [index, ...banks].map(({ header }) => Math.max(header.size, header.compressedSize));
  checkSize(sum(sizes), MAX_UNPACKED_BYTES, '압축을 푼 사전이');
  checkSize(Math.max(...sizes), MAX_BANK_BYTES, '압축을 푼 사전의 파일 하나가');

  const packed = (entry: AdmZip.IZipEntry) => ({ name: entry.name, read: () => readJson(entry) });
  return {
    index: packed(index),
    banks: sortBy(banks, [({ name }) => Number(BANK.exec(name)?.[1])]).map(packed),
  };
}
