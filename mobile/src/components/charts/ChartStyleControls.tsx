import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ChartLine from 'lucide-react-native/icons/chart-line';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, radii, sizes, space, tints } from '../../theme';
import Card from '../common/Card';
import FocusPressable from '../common/FocusPressable';
import ThemedIcon from '../common/ThemedIcon';
import ChartOptionsSheet from './ChartOptionsSheet';
import { useChartOptions } from './useChartSettings';

const CHART_TYPES = [
  { chartType: 'candle', icon: ChartCandlestick },
  { chartType: 'line', icon: ChartLine },
] as const;

/** The candle or line toggle, and the button that opens the other options. */
export default function ChartStyleControls(): ReactElement {
  const { t } = useTranslation();
  const [options, updateOptions] = useChartOptions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.controls}>
      <Card
        variant="rows"
        role="radiogroup"
        aria-label={t('charts.type.label')}
        style={styles.toggle}
      >
        {CHART_TYPES.map(({ chartType, icon }) => {
          const isSelected = chartType === options.chartType;
          return (
            <FocusPressable
              key={chartType}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`charts.type.${chartType}`)}
              onPress={() => updateOptions({ chartType })}
              style={styles.segment}
            >
              <View style={[styles.segmentFill, isSelected && styles.selected]}>
                <ThemedIcon icon={icon} color={isSelected ? 'accent' : 'textSecondary'} />
              </View>
            </FocusPressable>
          );
        })}
      </Card>
      <FocusPressable
        aria-label={t('charts.options.title')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.optionsButton}
      >
        <ThemedIcon icon={SlidersHorizontal} />
      </FocusPressable>
      {isSheetOpen && <ChartOptionsSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row' },
  toggle: { flexDirection: 'row', flexGrow: 1, marginRight: space.x2 },
  // The negative margin extends the touch target over the card's border.
  segment: {
    flexGrow: 1,
    height: sizes.control,
    margin: -1,
    padding: space.x1,
    width: sizes.control,
  },
  segmentFill: {
    alignItems: 'center',
    borderRadius: radii.badge,
    flex: 1,
    justifyContent: 'center',
  },
  selected: { backgroundColor: tints.accent },
  optionsButton: {
    alignItems: 'center',
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    justifyContent: 'center',
    width: sizes.control,
  },
});
