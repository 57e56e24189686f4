import { useEffect, useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { AudioHost } from './components/AudioHost';
import { COLORS } from './config/theme';
import { preloadCatalog } from './content/catalog';
import { useEntitlementSync } from './hooks/useEntitlementSync';
import { ServicesContext, useServices } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashBoundary } from './screens/StatusScreens/CrashBoundary';
import { setParentGateOpen } from './state/runtimeSlice';
import { selectLanguage } from './state/selectors/appSelectors';
import { StoreProvider } from './StoreProvider';
import { i18n } from './translations';

function LoadedApp({ initialNavigationState }) {
  const dispatch = useDispatch();
  const { scheduleIdleTask } = useServices();
  const language = useSelector(selectLanguage);
  const [initialState, setInitialState] = useState(initialNavigationState);
  useEntitlementSync();

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  // Launch needs no content, and a screen should not have to wait for it.
  useEffect(() => preloadCatalog(scheduleIdleTask), [scheduleIdleTask]);

  const restartAtHome = () => {
    dispatch(setParentGateOpen(false));
    setInitialState(undefined);
  };

  return (
    <CrashBoundary onRestart={restartAtHome}>
      <RootNavigator initialState={initialState} />
      <AudioHost />
    </CrashBoundary>
  );
}

/** `services` is the result of createServices, or stand-ins of the same shape. */
export function App({ services, initialNavigationState }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <StatusBar barStyle="dark-content" />
            <StoreProvider>
              <LoadedApp initialNavigationState={initialNavigationState} />
            </StoreProvider>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background },
});
