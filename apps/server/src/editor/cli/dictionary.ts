import { MAX_DICTIONARY_BYTES, readYomitan } from '@hansojeol/lyrics/yomitan';
import { omit } from 'es-toolkit';
import { withDatabase } from '../../database/connect';
import { readDatabaseUrl } from '../../settings';
import { importDictionary, listDictionaries, removeDictionary } from '../lexicon/dictionaries';
import { withProgress } from './progress';
import { readInput } from './readInput';

export const importFile = (file: string) =>
  withDatabase(readDatabaseUrl(), async db => {
    const zip = await readInput(file, MAX_DICTIONARY_BYTES);
    const read = await withProgress('읽는 중', async onProgress => readYomitan(zip, onProgress));
    const saved = await withProgress('저장 중', onProgress =>
      importDictionary(db, read, onProgress),
    );
    console.log(JSON.stringify(saved));
  });

export async function list() {
  for (const dictionary of await withDatabase(readDatabaseUrl(), listDictionaries)) {
    console.log(JSON.stringify(omit(dictionary, ['id'])));
  }
}

export const remove = (title: string) =>
  withDatabase(readDatabaseUrl(), db => removeDictionary(db, title));
