import { palettes } from '@hansojeol/design/tokens';
import { DefaultTheme, NavigationContainer, useNavigation } from '@react-navigation/native';
import { mapValues } from 'es-toolkit/object';
import { useEffect, useState } from 'react';
import { SheetHost } from '../components/SheetHost';
import { useServices } from '../hooks/useServices';
import { useAppDispatch, useAppSelector, useAppStore } from '../hooks/useStore';
import { celebrationStarted } from '../store/slices/cards';
import { holdReleased } from '../store/slices/study';
import type { RootState } from '../store/store';
import { Stack } from './Stack';
import { useScheme } from '../theme/ThemeProvider';

const themes = mapValues(palettes, ({ page, ink, outline, action, danger }, scheme) => ({
  ...DefaultTheme,
  dark: scheme === 'dark',
  colors: {
    background: page,
    card: page,
    text: ink,
    border: outline,
    primary: action,
    notification: danger,
  },
}));

/** Someone who signed in to mark a word comes back to that song, over Home. */
function openingState({ account: { session, pendingMark } }: RootState) {
  if (!session || !pendingMark) return undefined;
  return { routes: [{ name: 'Tabs' }, { name: 'Song', params: { songId: pendingMark.songId } }] };
}

/** Opens the screens that no tap inside the app asked for. */
function Interruptions() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { reminders } = useServices();
  const cardIds = useAppSelector(state => state.cards.uncelebrated);

  useEffect(() => reminders.onOpened(() => navigation.navigate('Review')), [reminders, navigation]);

  useEffect(() => {
    if (cardIds.length === 0) return;
    dispatch(celebrationStarted());
    navigation.navigate('NewCards', { cardIds });
  }, [cardIds, dispatch, navigation]);

  return null;
}

export function Navigation() {
  const store = useAppStore();
  const [isReady, setReady] = useState(false);
  return (
    <NavigationContainer
      theme={themes[useScheme()]}
      initialState={openingState(store.getState())}
      onReady={() => setReady(true)}
      onStateChange={() => store.dispatch(holdReleased())}
    >
      <SheetHost>
        <Stack />
      </SheetHost>
      {isReady && <Interruptions />}
    </NavigationContainer>
  );
}
