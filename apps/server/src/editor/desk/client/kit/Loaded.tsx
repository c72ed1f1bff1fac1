import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { Empty } from './Empty';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** A query's data or, until there is some, its loading or error state. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <div className="placeholder" role="status" aria-label="불러오는 중" />;
  return (
    <Empty icon="alert">
      <p role="alert">{query.error.message}</p>
      <Button onClick={() => query.refetch()}>다시 시도</Button>
    </Empty>
  );
}
