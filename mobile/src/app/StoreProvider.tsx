import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Provider } from 'react-redux';
import BrandMark from '../components/common/BrandMark';
import { NewerStorageVersionError } from '../store/persistence/readStoredState';
import type { AppStore } from '../store/types';
import type { AppRuntime } from '../tasks/AppRuntime';
import FailureScreen, { type FailureCause } from './FailureScreen';

const SPLASH_MARK_SIZE = 96;

type Props = { runtime: AppRuntime; children: ReactNode };

/** Renders `children` once the store is hydrated. */
export default function StoreProvider({ runtime, children }: Props): ReactElement {
  const [store, setStore] = useState<AppStore | null>(null);
  const [failureCause, setFailureCause] = useState<FailureCause | null>(null);

  const hydrateStore = useCallback(() => {
    setFailureCause(null);
    runtime.getStore().then(setStore, error => {
      runtime.services.logger.logError('Hydration failed', error);
      setFailureCause(error instanceof NewerStorageVersionError ? 'newerVersion' : 'readFailed');
    });
  }, [runtime]);

  useEffect(hydrateStore, [hydrateStore]);

  if (failureCause) {
    return <FailureScreen cause={failureCause} onRetry={hydrateStore} />;
  }
  if (!store) {
    return (
      <View style={styles.splash}>
        <BrandMark size={SPLASH_MARK_SIZE} />
      </View>
    );
  }
  return <Provider store={store}>{children}</Provider>;
}

const styles = StyleSheet.create({
  splash: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});
