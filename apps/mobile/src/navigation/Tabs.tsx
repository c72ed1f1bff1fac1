import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import House from 'lucide-react-native/icons/house';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Search from 'lucide-react-native/icons/search';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type Glyph } from '../components/Icon';
import { HomeScreen } from '../screens/home/HomeScreen';
import { KaraokeScreen } from '../screens/karaoke/KaraokeScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { WordbooksScreen } from '../screens/wordbooks/WordbooksScreen';
import { getTextStyle } from '../theme/textStyle';
import { usePalette } from '../theme/ThemeProvider';
import type { TabRoutes } from './routes';

const BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabRoutes>();

const tab = (title: string, glyph: Glyph) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }: { focused: boolean }) => (
    <Icon glyph={glyph} tone={focused ? 'action' : 'faint'} />
  ),
});

export function Tabs() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.action,
        tabBarInactiveTintColor: palette.faint,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: getTextStyle('micro', false, 'semibold'),
        tabBarStyle: { height: BAR_HEIGHT + bottom, elevation: 0 },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={tab('홈', House)} />
      <Tab.Screen name="Search" component={SearchScreen} options={tab('검색', Search)} />
      <Tab.Screen name="Wordbooks" component={WordbooksScreen} options={tab('단어장', BookOpen)} />
      <Tab.Screen name="Karaoke" component={KaraokeScreen} options={tab('노래방 신곡', MicVocal)} />
    </Tab.Navigator>
  );
}
