import { comprehensionOf } from '@hansojeol/study';
import { useMemo } from 'react';
import { table } from '../store/selectors/table';
import { useScreenSelector } from './useStore';

export function useComprehension(lemmas: string[]) {
  const word = useScreenSelector(table('word'));
  return useMemo(() => comprehensionOf({ word }, lemmas), [word, lemmas]);
}
