import { readdirSync, readFileSync } from 'node:fs';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { expect, test } from 'vitest';
import drizzleConfig from '../../apps/server/drizzle.config';
import { packagePath } from '../../apps/server/src/packagePath';

const listFiles = (directory, suffix) =>
  readdirSync(packagePath(directory), { recursive: true })
    .filter(path => path.endsWith(suffix))
    .map(path => packagePath(directory, path))
    .sort();

test('the table definitions need no further migration', async () => {
  const modules = await Promise.all(listFiles('src', '/tables.ts').map(path => import(path)));
  const migrated = JSON.parse(readFileSync(listFiles('migrations', '_snapshot.json').at(-1)));
  const tables = Object.assign({}, ...modules);
  const defined = generateDrizzleJson(tables, migrated.id, undefined, drizzleConfig.casing);
  expect(await generateMigration(migrated, defined)).toEqual([]);
});
