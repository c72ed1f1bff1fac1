import { comprehensionOf } from '@hansojeol/study';
import { useDeferredValue, useMemo } from 'react';
import { table } from '../store/selectors/table';
import { useScreenSelector } from './useStore';

/** Deferred, so that a mark is painted before the figures that follow from it. */
export function useComprehension(lemmas: string[]) {
  const word = useDeferredValue(useScreenSelector(table('word')));
  return useMemo(() => comprehensionOf({ word }, lemmas), [word, lemmas]);
}
