import type { SettingName, Settings } from '@hansojeol/study';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { changeSetting } from '../store/actions/settings';
import { selectSettings } from '../store/selectors/account';
import { filtersChanged, type Filters } from '../store/slices/filters';
import type { AppStore, RootState } from '../store/store';

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

/**
 * For selectors that read every word. A screen hidden behind another keeps its last answer,
 * so a grade or a mark costs the same however many words there are.
 */
export function useScreenSelector<Value>(select: (state: RootState) => Value): Value {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const whenHidden = useMemo(() => (isFocused ? null : store.getState()), [isFocused, store]);
  return useAppSelector(state => select(whenHidden ?? state));
}

export function useSetting<Name extends SettingName>(name: Name) {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => selectSettings(state)[name]);
  return [value, (next: Settings[Name]) => dispatch(changeSetting(name, next))] as const;
}

export function useFilter<Name extends keyof Filters>(name: Name) {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => state.filters[name]);
  return [value, (next: Filters[Name]) => void dispatch(filtersChanged({ [name]: next }))] as const;
}
