export { loadDictionary, type Dictionary, type DictionaryWord } from './loadDictionary';
