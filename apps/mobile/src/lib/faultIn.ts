import { attempt } from 'es-toolkit/util';

/** What the schema says is wrong with the value, to show beside its field. */
export function faultIn(schema: { validateSync(value: unknown): unknown }, value: unknown) {
  const [error] = attempt<unknown, Error>(() => schema.validateSync(value));
  return error?.message;
}
