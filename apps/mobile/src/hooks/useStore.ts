import type { SettingName, Settings } from '@hansojeol/study';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { changeSetting } from '../store/actions/settings';
import { stopAll } from '../store/background/watch';
import { selectSettings } from '../store/selectors/account';
import { filtersChanged, type Filters } from '../store/slices/filters';
import type { AppStore, RootState } from '../store/store';

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

/**
 * For memoized selectors that read every word. A hidden screen ignores the store until it is
 * focused again, so a grade or a mark costs the same however many words there are.
 */
export function useScreenSelector<Value>(select: (state: RootState) => Value): Value {
  const store = useAppStore();
  const navigation = useNavigation();
  const lastVisibleState = useRef(store.getState());
  const subscribe = useCallback(
    (onChange: () => void) =>
      stopAll(store.subscribe(onChange), navigation.addListener('focus', onChange)),
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    if (navigation.isFocused()) lastVisibleState.current = store.getState();
    return select(lastVisibleState.current);
  });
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
