import Scaling from 'lucide-react-native/icons/scaling';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WIDGET_STYLES } from '../../../domain/widgetConfig';
import { WIDGET_SIZES } from '../../../domain/widgetSizes';
import type { PlacedWidget } from '../../../platform/WidgetHost';
import { palette, radii, space, tints } from '../../../theme';
import { buildDraftConfig, changeDraftStyle } from '../../../widgets/widgetDrafts';
import FocusPressable from '../../common/FocusPressable';
import NoticeBanner from '../../common/NoticeBanner';
import ThemedText from '../../common/ThemedText';
import type { SymbolState } from '../preview/useExchangeSymbols';
import { usePreviewPolling } from '../preview/usePreviewPolling';
import WallpaperBackdrop from '../preview/WallpaperBackdrop';
import WidgetPreview from '../preview/WidgetPreview';
import type { DraftEditor } from './useWidgetDraft';

type Props = { editor: DraftEditor; symbolState: SymbolState; widget: PlacedWidget };

export default function StyleTab({ editor, symbolState, widget }: Props): ReactElement {
  const { t } = useTranslation();
  const { draft, updateDraft } = editor;
  const configs = WIDGET_STYLES.map(style =>
    buildDraftConfig(changeDraftStyle(draft, style), symbolState),
  );
  usePreviewPolling(configs);
  const { minSize } = WIDGET_SIZES[draft.style];
  const { width, height } = widget.portraitSize;
  const isTooSmall = width < minSize.width || height < minSize.height;
  return (
    <>
      {isTooSmall && (
        <NoticeBanner icon={Scaling} tone="neutral" message={t('configurator.resizeHint')} />
      )}
      <View role="radiogroup" aria-label={t('configurator.tab.style')} style={styles.grid}>
        {configs.map(config => {
          const isSelected = config.style === draft.style;
          const name = t(`configurator.style.${config.style}.name`);
          return (
            <FocusPressable
              key={config.style}
              role="radio"
              aria-checked={isSelected}
              aria-label={name}
              accessibilityHint={t(`configurator.style.${config.style}.description`)}
              onPress={() => updateDraft(changeDraftStyle(draft, config.style))}
              style={[styles.option, isSelected && styles.selected]}
            >
              <View aria-hidden>
                <WallpaperBackdrop style={styles.thumbnail}>
                  <WidgetPreview config={config} size={WIDGET_SIZES[config.style].defaultSize} />
                </WallpaperBackdrop>
              </View>
              <ThemedText
                variant="labelMedium"
                color={isSelected ? 'accent' : 'textPrimary'}
                align="center"
                style={styles.name}
              >
                {name}
              </ThemedText>
            </FocusPressable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.x2 },
  option: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    flexBasis: '40%',
    flexGrow: 1,
    padding: space.x1,
  },
  selected: { backgroundColor: tints.accent, borderColor: palette.accent },
  thumbnail: { borderRadius: radii.badge, height: 104, padding: space.x2 },
  name: { marginBottom: space.x1, marginTop: space.x2 },
});
