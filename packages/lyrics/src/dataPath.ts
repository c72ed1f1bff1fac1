import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

/**
 * A path inside this package, such as `dataPath('lexicon', 'kanji.tsv')`. It is found by package
 * name, because in the server's bundle `import.meta.url` no longer points into the package.
 */
export function dataPath(...segments: string[]): string {
  const manifest = createRequire(import.meta.url).resolve('@hansojeol/lyrics/package.json');
  return join(dirname(manifest), ...segments);
}
