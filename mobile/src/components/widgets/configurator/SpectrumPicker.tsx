import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ColorPicker, {
  HueSlider,
  Panel1,
  type ColorFormatsObject,
  type ColorPickerRef,
} from 'reanimated-color-picker';
import { parseHexColor } from '../../../domain/widgets/parseHexColor';
import { radii, space } from '../../../theme';

type Props = { color: string; onChange: (color: string) => void };

export default function SpectrumPicker({ color, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const pickerRef = useRef<ColorPickerRef>(null);
  const [initialColor] = useState(color);
  const [pickerColor, setPickerColor] = useState(color);

  // The picker's own changes are not sent back: they arrive late, and would move a dragged thumb.
  useEffect(() => {
    if (color !== pickerColor) {
      pickerRef.current?.setColor(color);
      setPickerColor(color);
    }
  }, [color, pickerColor]);

  function handleChange({ hex }: ColorFormatsObject): void {
    const newColor = parseHexColor(hex);
    if (newColor) {
      setPickerColor(newColor);
      onChange(newColor);
    }
  }

  return (
    <ColorPicker
      ref={pickerRef}
      value={initialColor}
      onChangeJS={handleChange}
      boundedThumb
      thumbSize={space.x8}
      sliderThickness={space.x8}
      colorAnnouncementFormat="hex"
      style={styles.picker}
    >
      <Panel1 accessibilityLabel={t('configurator.color.shade')} style={styles.panel} />
      <HueSlider accessibilityLabel={t('configurator.color.hue')} style={styles.hueSlider} />
    </ColorPicker>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.x3 },
  panel: { borderRadius: radii.card, height: 132 },
  hueSlider: { borderRadius: space.x4 },
});
