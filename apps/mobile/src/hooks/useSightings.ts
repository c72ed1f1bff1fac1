import type { ReviewItem } from '@hansojeol/study';
import { sightingsOf } from '../store/actions/words';
import { table } from '../store/selectors/table';
import { useAppDispatch, useScreenSelector } from './useStore';

/** A marked word's reading, meaning and line in each of its songs, read from storage on demand. */
export function useSightings(item: ReviewItem) {
  // Subscribes, so that a take-down blanks a line that is on screen.
  useScreenSelector(table('snapshot'));
  return useAppDispatch()(sightingsOf(item));
}
