import { selectRecentSearches } from '../selectors/searches';
import type { Thunk } from '../thunk';
import { record } from './record';

const MOST_RECENT_SEARCHES = 20;

export const rememberSearch =
  (query: string): Thunk =>
  (dispatch, getState) => {
    const recent = selectRecentSearches(getState());
    if (recent[0] === query) return;
    const forget = recent.filter(other => other !== query).slice(MOST_RECENT_SEARCHES - 1);
    dispatch(record({ type: 'searches', remember: [query], forget }));
  };

export const forgetSearches = (forget: string[]) =>
  record({ type: 'searches', remember: [], forget });
