import { useNavigation } from '@react-navigation/native';
import type { TabRoutes } from './routes';

/** Goes to a tab, closing whatever is stacked over the tabs. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (screen: keyof TabRoutes) => navigation.navigate('Tabs', { screen }, { pop: true });
}
