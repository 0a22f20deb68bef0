import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../platform/ServicesContext';
import { sizes, space } from '../../theme';
import CircleButton from './CircleButton';
import ThemedText from './ThemedText';

type Props = {
  title: string;
  /** Shows a back arrow, for a pushed screen. */
  onBack?: () => void;
  /** Shows a cross, for a form or picker. */
  onClose?: () => void;
  leading?: ReactNode;
  /** Buttons at the right edge. */
  children?: ReactNode;
};

export default function ScreenHeader({
  title,
  onBack,
  onClose,
  leading,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { isTv } = useServices().device;
  return (
    <View style={styles.header}>
      {onBack && (
        <CircleButton
          icon={ArrowLeft}
          label={t('common.action.back')}
          onPress={onBack}
          hasInitialFocus={isTv}
        />
      )}
      {onClose && (
        <CircleButton
          icon={X}
          label={t('common.action.close')}
          onPress={onClose}
          hasInitialFocus={isTv}
        />
      )}
      {leading}
      <ThemedText
        role="heading"
        variant={onBack || onClose ? 'titleHeader' : 'titleLarge'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </ThemedText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.x3,
    minHeight: sizes.control + 2 * space.x2,
    paddingHorizontal: space.gutter,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', gap: space.x2 },
});
