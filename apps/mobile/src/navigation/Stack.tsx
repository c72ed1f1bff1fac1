import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { CardScreen } from '../screens/cards/CardScreen';
import { CardsScreen } from '../screens/cards/CardsScreen';
import { NewCardsScreen } from '../screens/cards/NewCardsScreen';
import { SignCardScreen } from '../screens/cards/SignCardScreen';
import { SetListScreen } from '../screens/karaoke/SetListScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { EditSettingScreen } from '../screens/settings/EditSettingScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { SongScreen } from '../screens/song/SongScreen';
import { SongWordsScreen } from '../screens/song/SongWordsScreen';
import { WordbookScreen } from '../screens/wordbooks/WordbookScreen';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const stack = createNativeStackNavigator<StackRoutes>();
const { Navigator, Screen, Group } = stack;

type RootStack = typeof stack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

export function Stack() {
  return (
    <Navigator screenOptions={{ headerShown: false }}>
      <Screen name="Tabs" component={Tabs} />
      <Screen name="Song" component={SongScreen} getId={({ params }) => params.songId} />
      <Screen name="SongWords" component={SongWordsScreen} />
      <Screen name="Wordbook" component={WordbookScreen} />
      <Screen name="SetList" component={SetListScreen} />
      <Screen name="Calendar" component={CalendarScreen} />
      <Screen name="Cards" component={CardsScreen} />
      <Screen name="Card" component={CardScreen} />
      <Screen name="Settings" component={SettingsScreen} />
      <Screen name="EditSetting" component={EditSettingScreen} />
      <Screen name="Credits" component={CreditsScreen} />
      {/* Not native modals, which on iOS would cover sheets and toasts. */}
      <Group screenOptions={{ animation: 'fade_from_bottom', gestureEnabled: false }}>
        <Screen name="SignIn" component={SignInScreen} />
        <Screen
          name="Review"
          component={ReviewScreen}
          getId={({ params }) => params?.practise.join()}
        />
        <Screen name="SignCard" component={SignCardScreen} />
        <Screen name="NewCards" component={NewCardsScreen} />
      </Group>
    </Navigator>
  );
}
