import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { noop } from 'es-toolkit';

// Strings are UTF-16 in memory, so this encoding loads without decoding.
const encoding = 'utf16le';

/** Other processes see either no file or the whole of it. */
async function writeAtomically(path: string, text: string) {
  const draft = `${path}.${randomUUID()}`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(draft, text, { encoding, flush: true });
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

/** The text kept at `path`, built first if it is not there. A read-only disk only costs time. */
export async function cachedText(path: string, build: () => string): Promise<string> {
  const cached = await readFile(path, encoding).catch(noop);
  if (cached) return cached;
  const text = build();
  await writeAtomically(path, text).catch(noop);
  return text;
}
