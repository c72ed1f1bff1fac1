export * from './entry';
export { readShippedEntries } from './files';
