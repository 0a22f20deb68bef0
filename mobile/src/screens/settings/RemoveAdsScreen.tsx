import BadgeCheck from 'lucide-react-native/icons/badge-check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import ScreenScrollView from '../../components/common/ScreenScrollView';
import ThemedText from '../../components/common/ThemedText';
import { useAppSelector } from '../../components/hooks/storeHooks';
import { useHasTwoColumns } from '../../components/hooks/useHasTwoColumns';
import BillingOutcomeBanner from '../../components/settings/BillingOutcomeBanner';
import BrandHeader from '../../components/settings/BrandHeader';
import { useBillingRequest, type BillingResult } from '../../components/settings/useBillingRequest';
import type { StackScreenProps } from '../../config/routes';
import { space } from '../../theme';

const BENEFITS = [
  { name: 'noAds', icon: MegaphoneOff },
  { name: 'permanent', icon: InfinityIcon },
  { name: 'restorable', icon: Smartphone },
] as const;

export default function RemoveAdsScreen({
  navigation,
}: StackScreenProps<'RemoveAds'>): ReactElement {
  const { t } = useTranslation();
  const hasTwoColumns = useHasTwoColumns();
  const isAdFree = useAppSelector(state => state.settings.adFree);
  const [result, setResult] = useState<BillingResult | null>(null);
  const { pendingRequest, sendRequest } = useBillingRequest(setResult);
  const isPending = pendingRequest !== null;

  const footer = (
    <>
      {result && !isPending && (
        <BillingOutcomeBanner
          outcome={result.outcome}
          onRetry={() => sendRequest(result.request)}
        />
      )}
      {isAdFree ? (
        <ActionButton label={t('common.action.done')} onPress={navigation.goBack} />
      ) : (
        <View style={hasTwoColumns ? styles.buttonRow : styles.buttonColumn}>
          <ActionButton
            label={t('settings.removeAds.purchase')}
            isBusy={pendingRequest === 'purchase'}
            isDisabled={isPending}
            onPress={() => sendRequest('purchase')}
            style={styles.button}
          />
          <ActionButton
            variant="text"
            label={t('settings.removeAds.restore')}
            isBusy={pendingRequest === 'restore'}
            isDisabled={isPending}
            onPress={() => sendRequest('restore')}
            style={styles.button}
          />
        </View>
      )}
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <ScreenHeader title={t('settings.removeAds.title')} onBack={navigation.goBack} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {isAdFree ? (
          <BrandHeader
            icon={BadgeCheck}
            title={t('settings.removeAds.ownedTitle')}
            subtitle={t('settings.removeAds.ownedDescription')}
          />
        ) : (
          <BrandHeader
            title={t('settings.removeAds.headline')}
            subtitle={t('settings.removeAds.description')}
          />
        )}
        <RowGroup>
          {BENEFITS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              iconColor="accent"
              title={t(`settings.removeAds.benefit.${name}.title`)}
              subtitle={t(`settings.removeAds.benefit.${name}.description`)}
            />
          ))}
        </RowGroup>
        {!isAdFree && (
          <ThemedText variant="bodySmall" color="textSecondary" align="center">
            {t('settings.removeAds.priceNote')}
          </ThemedText>
        )}
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  buttonColumn: { gap: space.x2 },
  buttonRow: { flexDirection: 'row', gap: space.x2 },
  button: { flexGrow: 1 },
});
