import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WIDGET_SIZES } from '../../domain/widgetSizes';
import { useServices } from '../../platform/ServicesContext';
import type { RootState } from '../../store/types';
import { dismissWidgetPromo } from '../../store/widgets/widgetsSlice';
import { radii, space, tints } from '../../theme';
import { buildDraftConfig, createWidgetDraft } from '../../widgets/widgetDrafts';
import Card from '../common/Card';
import CircleButton from '../common/CircleButton';
import FocusPressable from '../common/FocusPressable';
import ThemedText from '../common/ThemedText';
import { useAppSelector } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useSaveChange } from '../hooks/useSaveChange';
import WallpaperBackdrop from './preview/WallpaperBackdrop';
import WidgetPreview from './preview/WidgetPreview';

function selectIsPromoDue({ widgets, widgetSession }: RootState): boolean {
  const hasWidget = widgets.configs.length > 0 || widgetSession.placedWidgets.length > 0;
  return !hasWidget && !widgets.isPromoDismissed;
}

/** Leads to the Widgets screen. It previews the first watchlist pair, which Market already polls. */
export default function WidgetPromoCard(): ReactElement | null {
  const { t } = useTranslation();
  const { device } = useServices();
  const navigation = useAppNavigation();
  const saveChange = useSaveChange();
  const isDue = useAppSelector(selectIsPromoDue);
  const pair = useAppSelector(state => state.watchlist[0]);
  if (device.isTv || !isDue) {
    return null;
  }
  const config =
    pair &&
    buildDraftConfig(
      { ...createWidgetDraft('standard'), pairs: [pair] },
      { exchange: pair.exchange, symbols: [] },
    );
  return (
    <Card variant="rows" style={styles.card}>
      <FocusPressable
        aria-label={t('configurator.promo.title')}
        accessibilityHint={t('configurator.promo.action')}
        onPress={() => navigation.navigate('Widgets')}
        style={styles.link}
      >
        {config && (
          <View aria-hidden>
            <WallpaperBackdrop style={styles.thumbnail}>
              <WidgetPreview config={config} size={WIDGET_SIZES.standard.defaultSize} />
            </WallpaperBackdrop>
          </View>
        )}
        <View style={styles.texts}>
          <ThemedText weight="bold">{t('configurator.promo.title')}</ThemedText>
          <ThemedText variant="bodySmall" color="textSecondary">
            {t('configurator.promo.message')}
          </ThemedText>
          <ThemedText variant="labelMedium" weight="bold" color="accent">
            {t('configurator.promo.action')}
          </ThemedText>
        </View>
      </FocusPressable>
      <CircleButton
        icon={X}
        label={t('configurator.promo.dismiss')}
        color="textSecondary"
        isBorderless
        onPress={() => saveChange(dismissWidgetPromo())}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: tints.accentBorder, flexDirection: 'row' },
  link: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: space.x3,
    padding: space.x3,
    paddingRight: 0,
  },
  thumbnail: { borderRadius: radii.card, height: 84, padding: space.x2, width: 84 },
  texts: { flex: 1, gap: space.x1 },
});
