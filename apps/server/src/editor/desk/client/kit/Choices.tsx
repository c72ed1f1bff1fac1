import { useId } from 'react';

interface Props<Value extends string> {
  label: string;
  /** The name of each value, in the order shown. */
  names: Record<Value, string>;
  value: Value | null;
  onChange(value: Value): void;
}

/** Radio buttons that look like a segmented control. */
export function Choices<Value extends string>({ label, names, value, onChange }: Props<Value>) {
  const group = useId();
  return (
    <fieldset className="field">
      <legend>{label}</legend>
      <div className="choices">
        {(Object.keys(names) as Value[]).map(option => (
          <label key={option}>
            <input
              type="radio"
              name={group}
              checked={option === value}
              onChange={() => onChange(option)}
            />
            {names[option]}
          </label>
        ))}
      </div>
    </fieldset>
  );
}
