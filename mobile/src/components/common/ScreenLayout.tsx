import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { palette, sizes, space } from '../../theme';
import { useIsVisible } from '../hooks/useIsVisible';
import Snackbar from './Snackbar';
import { TabBarEdgeContext } from './TabBarEdgeContext';

const ALL_EDGES: Edge[] = ['top', 'right', 'bottom', 'left'];

type Props = {
  children: ReactNode;
  /** Stays below the content and above the keyboard, for a form's submit button. */
  footer?: ReactNode;
  /** Lifts the width limit, for a screen with its own wide layout. */
  isFullWidth?: boolean;
};

/** The root of every screen: safe-area insets, keyboard avoidance and the snackbar. */
export default function ScreenLayout({
  children,
  footer,
  isFullWidth = false,
}: Props): ReactElement {
  const tabBarEdge = useContext(TabBarEdgeContext);
  const isVisible = useIsVisible();
  const widthStyle = !isFullWidth && styles.limitedWidth;
  return (
    <SafeAreaView edges={ALL_EDGES.filter(edge => edge !== tabBarEdge)} style={styles.screen}>
      {/* Inside the insets, so that the bottom inset adds no gap above the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <View style={[styles.content, widthStyle]}>
          {children}
          {isVisible && <Snackbar />}
        </View>
        {footer ? <View style={[styles.footer, widthStyle]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: palette.background, flex: 1 },
  content: { flex: 1 },
  limitedWidth: { alignSelf: 'center', maxWidth: sizes.maxContentWidth, width: '100%' },
  footer: { gap: space.x2, paddingHorizontal: space.gutter, paddingVertical: space.x3 },
});
