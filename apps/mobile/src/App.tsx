import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashBoundary } from './components/CrashBoundary';
import { NoticeHost } from './components/NoticeHost';
import type { Services } from './device/services';
import { ServicesContext, useServices } from './hooks/useServices';
import { useAppSelector, useSetting } from './hooks/useStore';
import { Navigation } from './navigation/Navigation';
import { createRuntime } from './runtime';
import { ThemeProvider } from './theme/ThemeProvider';

function Screens() {
  const [theme] = useSetting('theme');
  const token = useAppSelector(state => state.account.session?.token);
  const { applyTheme } = useServices();
  useEffect(() => applyTheme(theme), [applyTheme, theme]);
  return (
    <ThemeProvider choice={theme}>
      {/* Signing in or out starts again from Home, with no screen left from before. */}
      <CrashBoundary key={token}>
        <Navigation />
      </CrashBoundary>
      <NoticeHost />
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }) {
  const [runtime] = useState(() => createRuntime(services));
  useEffect(() => runtime.start(), [runtime]);
  useEffect(() => services.hideSplash(), [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={runtime.services}>
          <QueryClientProvider client={runtime.queryClient}>
            <Provider store={runtime.store}>
              <Screens />
            </Provider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
