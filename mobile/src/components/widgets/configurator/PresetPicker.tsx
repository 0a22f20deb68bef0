import Check from 'lucide-react-native/icons/check';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import type { WidgetAppearance } from '../../../domain/widgetConfig';
import { useServices } from '../../../platform/ServicesContext';
import { applyOpacity, palette, sizes, space } from '../../../theme';
import { APPEARANCE_PRESETS } from '../../../widgets/appearancePresets';
import { isSameAppearance } from '../../../widgets/widgetDrafts';
import FocusPressable from '../../common/FocusPressable';
import ThemedIcon from '../../common/ThemedIcon';
import ThemedText from '../../common/ThemedText';
import WallpaperBackdrop from '../preview/WallpaperBackdrop';

const PRESET_NAMES = ['dark', 'light', 'gold', 'neon', 'clear'] as const;

type Props = {
  appearance: WidgetAppearance;
  onChange: (appearance: WidgetAppearance) => void;
  onPickPhoto: () => void;
};

type OptionProps = { label: string; isSelected: boolean; onPress: () => void; children: ReactNode };

function PresetOption({ label, isSelected, onPress, children }: OptionProps): ReactElement {
  return (
    <FocusPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.option}
    >
      {children}
      <ThemedText
        variant="bodySmall"
        color={isSelected ? 'accent' : 'textSecondary'}
        weight={isSelected ? 'medium' : 'regular'}
        align="center"
      >
        {label}
      </ThemedText>
    </FocusPressable>
  );
}

function getTileStyle({ bgColor, opacity, borderColor, borderWidth }: WidgetAppearance): ViewStyle {
  if (opacity === 0) {
    return { borderColor: applyOpacity(palette.textTertiary, 0.6), borderStyle: 'dashed' };
  }
  return { backgroundColor: bgColor, borderColor: borderWidth > 0 ? borderColor : palette.border };
}

/** A preset sets the background and border, and keeps what the user chose to show or hide. */
export default function PresetPicker({ appearance, onChange, onPickPhoto }: Props): ReactElement {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { showName, showUpdateTime, photoFileName } = appearance;
  return (
    <View role="radiogroup" aria-label={t('configurator.look.presets')} style={styles.row}>
      {PRESET_NAMES.map(name => {
        const preset = { ...APPEARANCE_PRESETS[name], showName, showUpdateTime };
        const isSelected = isSameAppearance(preset, appearance);
        return (
          <PresetOption
            key={name}
            label={t(`configurator.look.preset.${name}`)}
            isSelected={isSelected}
            onPress={() => onChange(preset)}
          >
            <View style={[styles.tile, styles.outlinedTile, getTileStyle(preset)]}>
              {isSelected && (
                <ThemedIcon icon={Check} color={name === 'light' ? 'textOnFill' : 'textPrimary'} />
              )}
            </View>
          </PresetOption>
        );
      })}
      <PresetOption
        label={t('configurator.look.preset.photo')}
        isSelected={photoFileName !== null}
        onPress={onPickPhoto}
      >
        <WallpaperBackdrop style={styles.tile}>
          {photoFileName !== null && (
            <Image
              source={{ uri: photoPicker.getPhotoUri(photoFileName) }}
              style={[StyleSheet.absoluteFill, styles.photo]}
            />
          )}
          <ThemedIcon icon={photoFileName === null ? ImageIcon : Check} color="textPrimary" />
        </WallpaperBackdrop>
      </PresetOption>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -space.x1 },
  option: { flex: 1, gap: space.x1 },
  tile: {
    alignItems: 'center',
    borderRadius: space.x3,
    height: sizes.control,
    justifyContent: 'center',
    marginHorizontal: space.x1,
  },
  photo: { opacity: 0.45 },
  outlinedTile: { borderWidth: 2 },
});
