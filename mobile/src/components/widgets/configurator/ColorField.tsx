import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, palette, radii, sizes, space } from '../../../theme';
import type { Swatch } from '../../../theme/widgetEditorColors';
import FocusPressable from '../../common/FocusPressable';
import ListRow from '../../common/ListRow';
import ThemedIcon from '../../common/ThemedIcon';
import ThemedText from '../../common/ThemedText';
import HexColorField from './HexColorField';
import SpectrumPicker from './SpectrumPicker';

type Props = {
  label: string;
  /** The accessibility label of the row that expands the picker and the hex field. */
  customLabel: string;
  swatches: readonly Swatch[];
  color: string;
  onChange: (color: string) => void;
};

export default function ColorField({
  label,
  customLabel,
  swatches,
  color,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <FocusPressable
        aria-label={customLabel}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow title={label}>
          <View style={styles.value}>
            <ThemedText variant="labelMedium" color="textSecondary">
              {color}
            </ThemedText>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <ThemedIcon icon={isExpanded ? ChevronUp : ChevronDown} color="textTertiary" />
          </View>
        </ListRow>
      </FocusPressable>
      {isExpanded && (
        <View style={styles.customFields}>
          <SpectrumPicker color={color} onChange={onChange} />
          <HexColorField color={color} onChange={onChange} />
        </View>
      )}
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {swatches.map(swatch => (
          <FocusPressable
            key={swatch.name}
            role="radio"
            aria-checked={swatch.color === color}
            aria-label={t(`configurator.color.name.${swatch.name}`)}
            onPress={() => onChange(swatch.color)}
            style={styles.swatch}
          >
            <View style={[styles.ring, swatch.color === color && styles.selectedRing]}>
              <View style={[styles.dot, { backgroundColor: swatch.color }]} />
            </View>
          </FocusPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { alignItems: 'center', flexDirection: 'row', gap: space.x2 },
  dot: {
    borderColor: applyOpacity(palette.textPrimary, 0.24),
    borderRadius: radii.full,
    borderWidth: 1,
    height: 28,
    width: 28,
  },
  customFields: { paddingBottom: space.x2, paddingHorizontal: space.x3 },
  swatches: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.x1 },
  swatch: {
    alignItems: 'center',
    flexShrink: 1,
    height: sizes.control,
    justifyContent: 'center',
    width: sizes.control,
  },
  ring: { borderColor: palette.surface, borderRadius: radii.full, borderWidth: 2, padding: 2 },
  selectedRing: { borderColor: palette.textPrimary },
});
