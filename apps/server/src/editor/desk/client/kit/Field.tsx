import { useId, type ChangeEvent, type InputHTMLAttributes, type ReactNode } from 'react';

type Control = HTMLInputElement | HTMLTextAreaElement;

interface Props extends Omit<InputHTMLAttributes<Control>, 'onChange'> {
  label: string;
  hint?: ReactNode;
  error?: string;
  /** Makes it a text area of this many rows. */
  rows?: number;
  onChange(value: string): void;
}

export function Field({ label, hint, error, onChange, children, ...rest }: Props) {
  const id = useId();
  const Input = rest.rows ? 'textarea' : 'input';

  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Input
        id={id}
        autoComplete="off"
        spellCheck={false}
        aria-invalid={Boolean(error)}
        aria-describedby={`${id}-note`}
        onChange={(event: ChangeEvent<Control>) => onChange(event.target.value)}
        {...rest}
      />
      <p id={`${id}-note`} className={error ? 'problem' : 'caption'} aria-live="polite">
        {error ?? hint}
      </p>
      {children}
    </div>
  );
}
