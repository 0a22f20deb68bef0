import type { DisplayList, SizeDp } from '../domain/displayList';
import type { Localization } from '../i18n/localization';
import { APPEARANCE_PRESETS } from './appearancePresets';
import { clampWidgetSize } from './clampWidgetSize';
import { drawContent, drawFrame, getContentArea } from './parts/frame';
import { createMessage } from './parts/message';
import { getWidgetColors } from './widgetTheme';

/** For a placed widget that has no config. */
export function buildSetupDisplayList({ t }: Localization, sizeDp: SizeDp): DisplayList {
  const size = clampWidgetSize('standard', sizeDp);
  const appearance = APPEARANCE_PRESETS.dark;
  const area = getContentArea(appearance, size);
  const text = t('widget.message.setUp');
  const message = createMessage({ icon: 'add', text }, getWidgetColors(appearance), area);
  return {
    ...size,
    commands: [...drawFrame(appearance, size), ...drawContent(appearance, message, area)],
    accessibilityLabels: [{ text }],
    tapActions: { body: { kind: 'configure', label: text } },
  };
}
