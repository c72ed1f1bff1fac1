import { Refusal, type RefusalBody } from '@hansojeol/study';

/** Arguments and results are structured clones, so a Buffer arrives as a plain Uint8Array. */
export type TaskMap = Record<string, (...input: never[]) => Promise<unknown>>;

export interface TaskRequest<Tasks> {
  name: keyof Tasks;
  input: unknown[];
}

/** An error loses its class between processes, so a Refusal is serialised as data. */
export type TaskResponse<Result> = { result: Result } | RefusalBody;

/** Returns the default export of a worker's entry file. */
export function createTaskHandler<Tasks extends TaskMap>(tasks: Tasks) {
  return async ({ name, input }: TaskRequest<Tasks>): Promise<TaskResponse<unknown>> => {
    try {
      return { result: await Reflect.apply(tasks[name] as TaskMap[string], tasks, input) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { error: { code: error.code, message: error.message } };
    }
  };
}
