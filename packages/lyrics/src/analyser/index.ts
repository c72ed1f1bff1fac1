export { refuseOversized } from './limits';
export { loadAnalyser } from './loadAnalyser';
export type * from './types';
