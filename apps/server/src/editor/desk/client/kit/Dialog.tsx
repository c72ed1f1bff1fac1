import { useId, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Button } from './Button';
import { Form } from './Form';
import { Problem } from './Problem';

interface Props {
  title: string;
  confirm: string;
  danger?: boolean;
  /** The call that confirming makes. */
  call?: { isPending: boolean; error: Error | null };
  onConfirm(): void;
  onClose(): void;
  children: ReactNode;
}

/** A modal question, open for as long as it is rendered. */
export function Dialog({ title, confirm, danger, call, onConfirm, onClose, children }: Props) {
  const heading = useId();
  const dialog = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const element = dialog.current;
    element?.showModal();
    // Closing it before it is removed gives the focus back to what opened it.
    return () => element?.close();
  }, []);

  return (
    <dialog ref={dialog} aria-labelledby={heading} onCancel={onClose}>
      <Form onSubmit={onConfirm} busy={call?.isPending}>
        <h2 id={heading}>{title}</h2>
        {children}
        <Problem error={call?.error} />
        <footer>
          <Button onClick={onClose}>취소</Button>
          <Button type="submit" look={danger ? 'danger' : 'filled'} busy={call?.isPending}>
            {confirm}
          </Button>
        </footer>
      </Form>
    </dialog>
  );
}
