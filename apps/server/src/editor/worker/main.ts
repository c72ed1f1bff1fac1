import { Refusal, type RefusalBody } from '@hansojeol/study';
import { tasks, type Tasks } from './tasks';

export interface Order {
  name: keyof Tasks;
  input: unknown[];
}

/** An error's class does not cross between processes, so a refusal travels as data. */
export type Outcome<Result> = { result: Result } | RefusalBody;

export default async function perform({ name, input }: Order): Promise<Outcome<unknown>> {
  try {
    return { result: await Reflect.apply(tasks[name], tasks, input) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { error: { code: error.code, message: error.message } };
  }
}
