// This package's `prepare` script: `npm ci` builds the indexes, so the first analysis need not.
import { loadDictionary } from '../dictionary';
import { loadKanjiIndex } from '../furigana';
import { loadIpadic } from './lattice/ipadic';

loadDictionary();
loadKanjiIndex();
loadIpadic();
