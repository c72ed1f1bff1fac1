export { countedEntry, isCounter } from './counters';
export { createLexicon, withOwnEntries, type Lexicon } from './createLexicon';
export * from './entry';
export { readShippedEntries } from './files';
export { lookUp, type Match, type Query } from './lookUp';
