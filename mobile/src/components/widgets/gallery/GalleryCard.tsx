import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WidgetConfig } from '../../../domain/widgetConfig';
import { WIDGET_SIZES } from '../../../domain/widgetSizes';
import { space } from '../../../theme';
import ActionButton from '../../common/ActionButton';
import Card from '../../common/Card';
import ThemedText from '../../common/ThemedText';
import WallpaperBackdrop from '../preview/WallpaperBackdrop';
import WidgetPreview from '../preview/WidgetPreview';

const MIN_CARD_WIDTH = 280;

type Props = { config: WidgetConfig; onAdd: () => void };

export default function GalleryCard({ config, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const { defaultSize, columnCount, rowCount } = WIDGET_SIZES[config.style];
  const name = t(`configurator.style.${config.style}.name`);
  return (
    <Card variant="rows" style={styles.card}>
      <WallpaperBackdrop style={[styles.backdrop, { height: defaultSize.height + 2 * space.x4 }]}>
        <WidgetPreview config={config} size={defaultSize} />
      </WallpaperBackdrop>
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <ThemedText role="heading" variant="titleMedium" style={styles.name}>
            {name}
          </ThemedText>
          <ThemedText variant="labelMedium" color="textSecondary">
            {t('configurator.gallery.cellSize', { columns: columnCount, rows: rowCount })}
          </ThemedText>
        </View>
        <ThemedText color="textSecondary">
          {t(`configurator.style.${config.style}.description`)}
        </ThemedText>
        <ActionButton
          label={t('configurator.gallery.add')}
          accessibilityLabel={t('configurator.gallery.addStyle', { style: name })}
          variant="outlined"
          icon={Plus}
          onPress={onAdd}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: MIN_CARD_WIDTH, flexGrow: 1, flexShrink: 1 },
  backdrop: { flexGrow: 1, paddingHorizontal: space.x3, paddingVertical: space.x4 },
  details: { gap: 2, padding: space.x3 },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: space.x2 },
  name: { flex: 1 },
  button: { marginTop: space.x3 },
});
