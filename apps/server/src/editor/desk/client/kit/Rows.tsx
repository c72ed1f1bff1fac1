import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Empty } from './Empty';
import type { IconName } from './Icon';
import { Loaded } from './Loaded';

interface Props<Item> {
  query: UseQueryResult<Item[]>;
  empty: [icon: IconName, sentence: ReactNode];
  /** Returns an `li`. */
  children(item: Item): ReactNode;
}

/** A query's items between hairlines, or its loading, error or empty state. */
export const Rows = <Item,>({ query, empty: [icon, sentence], children }: Props<Item>) => (
  <Loaded query={query}>
    {items =>
      items.length > 0 ? (
        <ul className="rows">{items.map(children)}</ul>
      ) : (
        <Empty icon={icon}>
          <p>{sentence}</p>
        </Empty>
      )
    }
  </Loaded>
);
