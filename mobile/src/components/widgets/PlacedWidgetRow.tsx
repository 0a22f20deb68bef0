import { EXCHANGE_NAMES } from '@goldwick/market-data';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPairName } from '../../domain/pairs/formatPairName';
import type { WidgetConfig } from '../../domain/widgetConfig';
import { isPortfolioStyle } from '../../domain/widgets/widgetStyles';
import type { PlacedWidget } from '../../platform/WidgetHost';
import { selectDisplayedConfig } from '../../store/widgets/selectors';
import { radii, space } from '../../theme';
import LinkRow from '../common/LinkRow';
import ThemedIcon from '../common/ThemedIcon';
import { useAppSelector } from '../hooks/storeHooks';
import WallpaperBackdrop from './preview/WallpaperBackdrop';
import WidgetPreview from './preview/WidgetPreview';

type Props = { widget: PlacedWidget; onPress: () => void };

function describeWidgetData(config: WidgetConfig, portfolioCurrency: string): string {
  if (isPortfolioStyle(config.style)) {
    return config.baseCurrency ?? portfolioCurrency;
  }
  const names = config.pairs.map(pair =>
    config.style === 'multiCoin' ? pair.base : formatPairName(pair),
  );
  return [names.join(', '), EXCHANGE_NAMES[config.exchange]].filter(Boolean).join(' · ');
}

export default function PlacedWidgetRow({ widget, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const config = useAppSelector(state => selectDisplayedConfig(state, widget.widgetId));
  const portfolioCurrency = useAppSelector(state => state.settings.baseCurrency);
  const thumbnail = (
    <View aria-hidden>
      <WallpaperBackdrop style={[styles.thumbnail, !config && styles.emptyThumbnail]}>
        {config ? (
          <WidgetPreview config={config} size={widget.portraitSize} />
        ) : (
          <ThemedIcon icon={Plus} color="textPrimary" />
        )}
      </WallpaperBackdrop>
    </View>
  );
  return (
    <LinkRow
      leading={thumbnail}
      title={config?.title || t(`configurator.style.${config?.style ?? widget.providerStyle}.name`)}
      subtitle={
        config ? describeWidgetData(config, portfolioCurrency) : t('configurator.gallery.notSetUp')
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    borderRadius: radii.badge,
    height: 80,
    marginVertical: space.x3,
    padding: space.x1,
    width: 112,
  },
  emptyThumbnail: { alignItems: 'center', justifyContent: 'center' },
});
