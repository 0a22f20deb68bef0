import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette, radii, sizes, space } from '../../theme';
import FocusPressable from '../common/FocusPressable';
import ThemedIcon from '../common/ThemedIcon';

const BUTTON_SIZE = sizes.control + space.x1;
const CARD_GAP = space.x2;

type Props = { onPress: () => void };

/** Rendered between two cards, and overlaps both. */
export default function SwapButton({ onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FocusPressable aria-label={t('calculator.swap')} onPress={onPress} style={styles.button}>
      <ThemedIcon icon={ArrowUpDown} color="textOnFill" />
    </FocusPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: palette.accent,
    borderColor: palette.background,
    borderRadius: radii.full,
    borderWidth: space.x1,
    height: BUTTON_SIZE,
    justifyContent: 'center',
    marginVertical: (CARD_GAP - BUTTON_SIZE) / 2,
    width: BUTTON_SIZE,
    zIndex: 1,
  },
});
