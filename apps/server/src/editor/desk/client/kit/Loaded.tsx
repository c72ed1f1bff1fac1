import { Refusal } from '@hansojeol/study';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { Empty } from './Empty';

/** Sending the same input again would fail the same way. */
const isInputError = (error: Error) =>
  error instanceof Refusal && (error.code === 'invalid' || error.code === 'too_large');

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
      {!isInputError(query.error) && <Button onClick={() => query.refetch()}>다시 시도</Button>}
    </Empty>
  );
}
