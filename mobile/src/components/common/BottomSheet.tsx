import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { palette, radii, space, tints } from '../../theme';
import ModalWindow from './ModalWindow';
import Snackbar from './Snackbar';
import ThemedText from './ThemedText';

const MAX_SHEET_WIDTH = 560;

type Props = { title: string; onClose: () => void; children: ReactNode };

/** Shown while mounted. Back and a tap outside call `onClose`. */
export default function BottomSheet({ title, onClose, children }: Props): ReactElement {
  return (
    <ModalWindow animation="fade" onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          focusable={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.outsideArea}
        >
          <Snackbar />
        </Pressable>
        <SafeAreaView edges={['bottom']} style={styles.sheet}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <ThemedText role="heading" variant="titleHeader">
              {title}
            </ThemedText>
            {children}
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: tints.scrim, flex: 1 },
  outsideArea: { flexGrow: 1, minHeight: 2 * space.x8, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    alignSelf: 'center',
    backgroundColor: palette.surfaceRaised,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    flexShrink: 1,
    maxWidth: MAX_SHEET_WIDTH,
    width: '100%',
  },
  content: { gap: space.x3, padding: space.gutter, paddingTop: space.x6 },
});
