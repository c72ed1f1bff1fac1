import { Refusal } from '@hansojeol/study';
import { delay } from 'es-toolkit';
import { createTaskHandler } from '../../apps/server/src/workers/taskHandler';

export default createTaskHandler({
  getPid: async () => process.pid,
  refuse: () => Promise.reject(new Refusal('too_large', '너무 커요.')),
  crash: async () => process.exit(1),
  hang: () => delay(60_000),
});
