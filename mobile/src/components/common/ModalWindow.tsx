import { useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useIsScreenFocused } from '../hooks/useIsVisible';
import { DeepLinkCountContext } from './DeepLinkCountContext';
import { TabBarEdgeContext } from './TabBarEdgeContext';

type Props = { animation: 'slide' | 'fade'; onClose: () => void; children: ReactNode };

/**
 * Shown while mounted. A modal is a separate Android window, so it needs its own inset provider and
 * gesture root. A deep link closes the modal of a tab, and hides that of a screen it covers.
 */
export default function ModalWindow({ animation, onClose, children }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  const isScreenFocused = useIsScreenFocused();
  const deepLinkCount = useContext(DeepLinkCountContext);
  const [initialDeepLinkCount] = useState(deepLinkCount);

  useEffect(() => {
    if (deepLinkCount !== initialDeepLinkCount) {
      onClose();
    }
  }, [deepLinkCount, initialDeepLinkCount, onClose]);

  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : animation}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView tabIndex={-1} style={styles.root}>
        <SafeAreaProvider>
          <TabBarEdgeContext value={null}>{children}</TabBarEdgeContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
