import { useIsFocused, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScheme } from '../theme/ThemeProvider';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

export const HEADER_HEIGHT = 56;

interface FrameProps {
  /** The contents of the header row. */
  header: ReactNode;
  children: ReactNode;
  isGreen?: boolean;
  /** A tab leaves the bottom inset to the tab bar. */
  isTab?: boolean;
}

export function Screen({ header, children, isGreen, isTab }: FrameProps) {
  const insets = useSafeAreaInsets();
  const isDark = useScheme() === 'dark' || isGreen;
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: isTab ? 0 : insets.bottom }}>
      <FocusedStatusBar isDark={isDark} />
      <View className={isGreen ? 'bg-header' : 'bg-page'} style={{ paddingTop: insets.top }}>
        <View className="flex-row items-center px-1.5" style={{ height: HEADER_HEIGHT }}>
          {header}
        </View>
      </View>
      {children}
    </View>
  );
}

function FocusedStatusBar({ isDark }: { isDark?: boolean }) {
  return useIsFocused() && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}

interface TitledProps {
  title: string;
  children: ReactNode;
  actions?: IconButtonProps[];
}

export function TabScreen({ title, actions = [], children }: TitledProps) {
  const header = (
    <>
      <Text role="heading" variant="title" numberOfLines={1} className="flex-1 px-2.5">
        {title}
      </Text>
      {actions.map(action => (
        <IconButton key={action.label} {...action} />
      ))}
    </>
  );
  return (
    <Screen isTab header={header}>
      {children}
    </Screen>
  );
}

export function PushedScreen(props: TitledProps & { japanese?: boolean }) {
  const { title, japanese, actions = [], children } = props;
  const navigation = useNavigation();
  const header = (
    <>
      <IconButton glyph={ArrowLeft} label="뒤로" tone="header-label" onPress={navigation.goBack} />
      <Text
        role="heading"
        variant="title"
        tone="header-label"
        japanese={japanese}
        numberOfLines={1}
        className="flex-1 px-1"
      >
        {title}
      </Text>
      {actions.map(action => (
        <IconButton key={action.label} tone="header-label" {...action} />
      ))}
    </>
  );
  return (
    <Screen isGreen header={header}>
      {children}
    </Screen>
  );
}
