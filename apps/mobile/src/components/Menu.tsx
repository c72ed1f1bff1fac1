import type { ComponentProps, ReactNode } from 'react';
import { Row } from './Row';
import { Sheet } from './Sheet';

export type MenuItem = ComponentProps<typeof Row>;

interface Props {
  title: string;
  /** Choosing one closes the menu. */
  items: MenuItem[];
  onClose(): void;
  children?: ReactNode;
}

export function Menu({ title, items, onClose, children }: Props) {
  function choose(item: MenuItem) {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {items.map(item => (
        <Row key={item.title} {...item} onPress={() => choose(item)} />
      ))}
      {children}
    </Sheet>
  );
}
