import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import RowGroup from '../../components/common/RowGroup';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import ScreenScrollView from '../../components/common/ScreenScrollView';
import SectionHeading from '../../components/common/SectionHeading';
import { useAppSelector } from '../../components/hooks/storeHooks';
import { usePullToRefresh } from '../../components/hooks/usePullToRefresh';
import GalleryCard from '../../components/widgets/gallery/GalleryCard';
import { usePinWidget } from '../../components/widgets/gallery/usePinWidget';
import PlacedWidgetRow from '../../components/widgets/PlacedWidgetRow';
import PreviewStatusBanner from '../../components/widgets/preview/PreviewStatusBanner';
import { useExchangeSymbols } from '../../components/widgets/preview/useExchangeSymbols';
import { usePreviewPolling } from '../../components/widgets/preview/usePreviewPolling';
import type { StackScreenProps } from '../../config/routes';
import { WIDGET_STYLES } from '../../domain/widgetConfig';
import { space } from '../../theme';
import { buildDraftConfig, createWidgetDraft } from '../../widgets/widgetDrafts';

export default function WidgetsScreen({ navigation }: StackScreenProps<'Widgets'>): ReactElement {
  const { t } = useTranslation();
  const placedWidgets = useAppSelector(state => state.widgetSession.placedWidgets);
  const symbolState = useExchangeSymbols(null);
  const galleryConfigs = WIDGET_STYLES.map(style =>
    buildDraftConfig(createWidgetDraft(style), symbolState),
  );
  const refreshPreviews = usePreviewPolling(galleryConfigs);
  const refreshControl = usePullToRefresh(refreshPreviews);
  const openEditor = (widgetId: number): void => navigation.navigate('WidgetEditor', { widgetId });
  const { pinWidget, instructionSheet } = usePinWidget(openEditor);

  return (
    <ScreenLayout>
      <ScreenHeader title={t('configurator.gallery.title')} onBack={navigation.goBack} />
      <ScreenScrollView refreshControl={refreshControl}>
        <PreviewStatusBanner
          configs={galleryConfigs}
          symbolState={symbolState}
          onRetry={refreshPreviews}
        />
        {placedWidgets.length > 0 && (
          <>
            <SectionHeading title={t('configurator.gallery.placedHeading')} />
            <RowGroup>
              {placedWidgets.map(widget => (
                <PlacedWidgetRow
                  key={widget.widgetId}
                  widget={widget}
                  onPress={() => openEditor(widget.widgetId)}
                />
              ))}
            </RowGroup>
            <SectionHeading title={t('configurator.gallery.stylesHeading')} />
          </>
        )}
        <View style={styles.gallery}>
          {galleryConfigs.map(config => (
            <GalleryCard key={config.style} config={config} onAdd={() => pinWidget(config.style)} />
          ))}
        </View>
      </ScreenScrollView>
      {instructionSheet}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  gallery: { flexDirection: 'row', flexWrap: 'wrap', gap: space.x3 },
});
