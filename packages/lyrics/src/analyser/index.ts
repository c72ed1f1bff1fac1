export { loadAnalyser } from './loadAnalyser';
export type * from './types';
