/** When, and by which event, a value was written. */
export interface Stamp {
  at: number;
  by: string;
}

/** A value that phones overwrite independently. The greatest stamp wins, in any arrival order. */
export interface Register<Value> extends Stamp {
  value: Value;
}

const isAfter = (a: Stamp, b: Stamp) => a.at > b.at || (a.at === b.at && a.by > b.by);

export function write<Value>(
  current: Register<Value> | undefined,
  value: Value,
  stamp: Stamp,
): Register<Value> {
  return current && !isAfter(stamp, current) ? current : { ...stamp, value };
}
