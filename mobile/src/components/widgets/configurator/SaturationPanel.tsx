import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { clampValue } from '../../../domain/chart/viewport';
import { BLACK, WHITE } from '../../../domain/colorContrast';
import { convertHsvToHex, getHueColor, type HsvColor } from '../../../domain/widgets/hsvColor';
import { useServices } from '../../../platform/ServicesContext';
import { applyOpacity, palette, radii } from '../../../theme';
import { useHapticTick } from '../../hooks/useHapticTick';

const PANEL_HEIGHT = 132;
const THUMB_SIZE = 22;
const ACCESSIBILITY_ACTIONS = [
  { name: 'increaseBrightness', saturationStep: 0, brightnessStep: 0.1 },
  { name: 'decreaseBrightness', saturationStep: 0, brightnessStep: -0.1 },
  { name: 'increaseSaturation', saturationStep: 0.1, brightnessStep: 0 },
  { name: 'decreaseSaturation', saturationStep: -0.1, brightnessStep: 0 },
] as const;

type Props = { hsv: HsvColor; onChange: (hsv: HsvColor) => void };

/** Saturation rises to the right, and brightness to the top. */
export default function SaturationPanel({ hsv, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { LinearGradient } = useServices();
  const playHapticTick = useHapticTick();
  const [width, setWidth] = useState(0);
  const color = convertHsvToHex(hsv);

  function selectColor(saturation: number, brightness: number): void {
    onChange({
      hue: hsv.hue,
      saturation: clampValue(saturation, 0, 1),
      brightness: clampValue(brightness, 0, 1),
    });
  }

  function selectPosition({ x, y }: { x: number; y: number }): void {
    selectColor(x / width, 1 - y / PANEL_HEIGHT);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = ACCESSIBILITY_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) {
      selectColor(hsv.saturation + action.saturationStep, hsv.brightness + action.brightnessStep);
    }
  }

  const gesture = usePanGesture({
    disableReanimated: true,
    // Activates before the surrounding ScrollView can take a vertical drag.
    minDistance: 0,
    onBegin: selectPosition,
    onUpdate: selectPosition,
    onFinalize: playHapticTick,
  });

  const thumbStyle = {
    backgroundColor: color,
    left: hsv.saturation * width - THUMB_SIZE / 2,
    top: (1 - hsv.brightness) * PANEL_HEIGHT - THUMB_SIZE / 2,
  };
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        aria-label={t('configurator.color.shade')}
        aria-valuetext={color}
        accessibilityActions={ACCESSIBILITY_ACTIONS.map(({ name }) => ({
          name,
          label: t(`configurator.color.adjust.${name}`),
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <View style={styles.gradients}>
          <LinearGradient
            colors={[WHITE, getHueColor(hsv.hue)]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={StyleSheet.absoluteFill}
          />
          <LinearGradient
            colors={[applyOpacity(BLACK, 0), BLACK]}
            start={{ x: 0, y: 0 }}
            end={{ x: 0, y: 1 }}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  gradients: { borderRadius: radii.card, height: PANEL_HEIGHT, overflow: 'hidden' },
  thumb: {
    borderColor: palette.textPrimary,
    borderRadius: radii.full,
    borderWidth: 3,
    height: THUMB_SIZE,
    outlineColor: applyOpacity(BLACK, 0.4),
    outlineStyle: 'solid',
    outlineWidth: 1,
    position: 'absolute',
    width: THUMB_SIZE,
  },
});
