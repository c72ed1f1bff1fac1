import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const root = dirname(createRequire(import.meta.url).resolve('@hansojeol/server/package.json'));

/** A path inside the server's folder, the same from source and from the build. */
export const packagePath = (...parts: string[]) => join(root, ...parts);
