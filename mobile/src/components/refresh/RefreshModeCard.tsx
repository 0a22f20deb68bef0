import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RefreshMode } from '../../domain/settings';
import { palette, sizes, space } from '../../theme';
import FocusPressable from '../common/FocusPressable';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';

const MODE_APPEARANCES = {
  classic: { icon: Clock, batteryIcon: BatteryFull, batteryColor: 'positive' },
  aggressive: { icon: Zap, batteryIcon: BatteryLow, batteryColor: 'statusWarning' },
} as const;

type Props = { mode: RefreshMode; isSelected: boolean; onPress: () => void };

export default function RefreshModeCard({ mode, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { icon, batteryIcon, batteryColor } = MODE_APPEARANCES[mode];
  const title = t(`refresh.mode.${mode}.title`);
  const description = t(`refresh.mode.${mode}.description`);
  const batteryCost = t(`refresh.mode.${mode}.battery`);
  return (
    <FocusPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={title}
      accessibilityHint={`${description} ${batteryCost}`}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <ThemedIcon icon={icon} color={isSelected ? 'accent' : 'textSecondary'} />
      <View style={styles.texts}>
        <ThemedText weight="bold">{title}</ThemedText>
        <ThemedText variant="bodySmall" color="textSecondary">
          {description}
        </ThemedText>
        <View style={styles.battery}>
          <ThemedIcon icon={batteryIcon} color={batteryColor} size={sizes.iconSmall} />
          <ThemedText variant="bodySmall" weight="medium" color={batteryColor} style={styles.cost}>
            {batteryCost}
          </ThemedText>
        </View>
      </View>
      <ThemedIcon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'accent' : 'textTertiary'}
      />
    </FocusPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.x3,
    padding: space.x3,
  },
  selected: { borderColor: palette.accent },
  texts: { flex: 1, gap: space.x1 },
  battery: { alignItems: 'center', flexDirection: 'row', gap: space.x2, marginTop: space.x1 },
  cost: { flex: 1 },
});
