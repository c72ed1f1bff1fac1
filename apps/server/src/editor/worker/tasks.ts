import { inlineAnalysis } from '../analysis';

/** Everything too slow or too large for the process that answers learners. */
export const tasks = { ...inlineAnalysis() };

export type Tasks = typeof tasks;
