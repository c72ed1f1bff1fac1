import type { ComponentProps } from 'react';

interface Props extends Omit<ComponentProps<'form'>, 'onSubmit'> {
  busy?: boolean;
  onSubmit(): void;
}

export const Form = ({ busy, onSubmit, ...rest }: Props) => (
  <form
    noValidate
    className="stack"
    onSubmit={event => {
      event.preventDefault();
      if (!busy) onSubmit();
    }}
    {...rest}
  />
);
