// This package's `prepare` script: `npm ci` builds the index, so the first analysis need not.
import { loadDictionary } from './loadDictionary';

await loadDictionary();
