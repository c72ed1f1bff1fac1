export { applyCorrections } from './applyCorrections';
export { forLearners } from './forLearners';
export { missingWords, type MissingWord } from './missingWords';
export { correctionsSchema, type Correction } from './schema';
