import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Moon from 'lucide-react-native/icons/moon';
import Move from 'lucide-react-native/icons/move';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import ScreenScrollView from '../../components/common/ScreenScrollView';
import ThemedIcon from '../../components/common/ThemedIcon';
import ThemedText from '../../components/common/ThemedText';
import { useAppSelector } from '../../components/hooks/storeHooks';
import BubblePreview from '../../components/settings/BubblePreview';
import BubbleToggleCard from '../../components/settings/BubbleToggleCard';
import type { StackScreenProps } from '../../config/routes';
import { selectBubblePair } from '../../store/background/bubbleSelectors';
import { sizes, space } from '../../theme';

const TIPS = [
  { name: 'tap', icon: Pointer },
  { name: 'drag', icon: Move },
  { name: 'quietHours', icon: Moon },
  { name: 'battery', icon: BatteryMedium },
] as const;

export default function BubbleSettingsScreen({
  navigation,
}: StackScreenProps<'BubbleSettings'>): ReactElement {
  const { t } = useTranslation();
  const pair = useAppSelector(selectBubblePair);
  return (
    <ScreenLayout>
      <ScreenHeader title={t('settings.bubble.title')} onBack={navigation.goBack} />
      <ScreenScrollView>
        {pair && <BubblePreview pair={pair} />}
        <BubbleToggleCard pair={pair} />
        {TIPS.map(({ name, icon }) => (
          <View key={name} style={styles.tip}>
            <ThemedIcon icon={icon} size={sizes.iconSmall} />
            <ThemedText variant="bodySmall" color="textSecondary" style={styles.tipText}>
              {t(`settings.bubble.tip.${name}`)}
            </ThemedText>
          </View>
        ))}
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  tip: { flexDirection: 'row', gap: space.x3, paddingHorizontal: space.x3 },
  tipText: { flex: 1 },
});
