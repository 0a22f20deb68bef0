import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '../i18n/translations';
import type { ActivityName } from '../platform/ActivityMonitor';
import { ServicesContext } from '../platform/ServicesContext';
import type { AppRuntime } from '../tasks/AppRuntime';
import { palette } from '../theme';
import ActivityProvider from './ActivityProvider';
import ErrorBoundary from './ErrorBoundary';
import SnackbarProvider from './SnackbarProvider';
import StoreProvider from './StoreProvider';

type Props = { runtime: AppRuntime; activity: ActivityName; children: ReactNode };

/** The providers that the roots of both activities share. */
export default function RootProviders({ runtime, activity, children }: Props): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <ServicesContext value={runtime.services}>
          <I18nextProvider i18n={i18n}>
            <ErrorBoundary logger={runtime.services.logger}>
              <StoreProvider runtime={runtime}>
                <ActivityProvider activity={activity}>
                  <SnackbarProvider>{children}</SnackbarProvider>
                </ActivityProvider>
              </StoreProvider>
            </ErrorBoundary>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: palette.background, flex: 1 },
});
