import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  convertHexToHsv,
  convertHsvToHex,
  getHueColor,
  MAX_HUE,
  type HsvColor,
} from '../../../domain/widgets/hsvColor';
import IntegerSlider from './IntegerSlider';
import SaturationPanel from './SaturationPanel';

const HUE_TRACK_COLORS = [0, 60, 120, 180, 240, 300, MAX_HUE].map(getHueColor);

type Props = { color: string; onChange: (color: string) => void };

export default function SpectrumPicker({ color, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  // `color` alone would lose the hue of a grey, and its rounding would move the thumbs.
  const [pickedHsv, setPickedHsv] = useState<HsvColor | null>(null);
  const hsv =
    pickedHsv && convertHsvToHex(pickedHsv) === color ? pickedHsv : convertHexToHsv(color);

  function handleChange(newHsv: HsvColor): void {
    setPickedHsv(newHsv);
    onChange(convertHsvToHex(newHsv));
  }

  return (
    <View>
      <SaturationPanel hsv={hsv} onChange={handleChange} />
      <View style={styles.hueRow}>
        <IntegerSlider
          label={t('configurator.color.hue')}
          value={Math.round(hsv.hue)}
          maxValue={MAX_HUE}
          trackColors={HUE_TRACK_COLORS}
          onChange={hue => handleChange({ ...hsv, hue })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hueRow: { flexDirection: 'row' },
});
