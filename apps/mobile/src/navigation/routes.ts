import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Search: undefined;
  Wordbooks: undefined;
  Karaoke: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  SignIn: undefined;
  Song: { songId: string };
  SongWords: { songId: string };
  /** Without `practise`, today's graded review. With it, those songs' words, ungraded. */
  Review: { practise: string[] } | undefined;
  Wordbook: { songId: string };
  SetList: undefined;
  Calendar: undefined;
  Cards: undefined;
  Card: { cardId: string };
  SignCard: { cardId: string };
  NewCards: { cardIds: string[] };
  Settings: undefined;
  EditSetting: { name: 'displayName' | 'dailyGoal' };
  Credits: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
