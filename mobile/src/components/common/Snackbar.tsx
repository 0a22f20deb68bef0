import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, sizes, space } from '../../theme';
import { SnackbarMessageContext, useSnackbar } from '../hooks/useSnackbar';
import ActionButton from './ActionButton';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

/** Draws the current message at the bottom of its parent, clear of footers and the tab bar. */
export default function Snackbar(): ReactElement | null {
  const message = useContext(SnackbarMessageContext);
  const showSnackbar = useSnackbar();
  if (!message) {
    return null;
  }
  const { text, isError, action } = message;
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.snackbar, !action && styles.nonInteractive]}
    >
      <ThemedIcon
        icon={isError ? CircleAlert : CircleCheck}
        color={isError ? 'negative' : 'positive'}
      />
      <ThemedText style={styles.text}>{text}</ThemedText>
      {action && (
        <ActionButton
          variant="text"
          label={action.label}
          onPress={() => {
            showSnackbar(null);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    alignItems: 'center',
    backgroundColor: palette.border,
    borderRadius: radii.card,
    bottom: space.x2,
    flexDirection: 'row',
    gap: space.x2,
    left: space.gutter,
    minHeight: sizes.control,
    paddingHorizontal: space.x3,
    position: 'absolute',
    right: space.gutter,
  },
  nonInteractive: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: space.x2 },
});
