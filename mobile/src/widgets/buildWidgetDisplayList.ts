import type { DisplayList, SizeDp } from '../domain/displayList';
import type { WidgetConfig, WidgetStyle } from '../domain/widgetConfig';
import { WIDGET_SIZES } from '../domain/widgetSizes';
import { clampWidgetSize } from './clampWidgetSize';
import { drawContent, drawFrame, getContentArea } from './parts/frame';
import { buildCompactContent } from './styles/compact';
import { buildGlassContent } from './styles/glass';
import { buildLargeContent } from './styles/large';
import { buildMultiCoinContent } from './styles/multiCoin';
import { buildPortfolioProContent } from './styles/portfolioPro';
import { buildStandardContent } from './styles/standard';
import { buildTopVolumeContent } from './styles/topVolume';
import { buildWalletContent } from './styles/wallet';
import type { WidgetContent, WidgetContext } from './WidgetContext';
import type { WidgetData } from './WidgetData';
import { getWidgetColors } from './widgetTheme';

/** Below this height, the 48 dp bottom corners would overlap the settings corner. */
const MIN_BOTTOM_TARGET_HEIGHT = 96;
const MAX_CONTENT_SCALE = 2.2;
const MAX_COMPACT_HEIGHT = 154;

const CONTENT_BUILDERS: Record<WidgetStyle, (context: WidgetContext) => WidgetContent> = {
  standard: buildStandardContent,
  compact: buildCompactContent,
  large: buildLargeContent,
  glass: buildGlassContent,
  multiCoin: buildMultiCoinContent,
  topVolume: buildTopVolumeContent,
  wallet: buildWalletContent,
  portfolioPro: buildPortfolioProContent,
};

/** One line would leave a compact widget of two or more launcher rows almost empty. */
function getLayoutStyle(style: WidgetStyle, { height }: SizeDp): WidgetStyle {
  return style === 'compact' && height > MAX_COMPACT_HEIGHT ? 'standard' : style;
}

/** The content grows in steps of 10% once both dimensions exceed the style's default size. */
function getContentScale(style: WidgetStyle, { width, height }: SizeDp): number {
  const { defaultSize } = WIDGET_SIZES[style];
  const ratio = Math.min(width / defaultSize.width, height / defaultSize.height, MAX_CONTENT_SCALE);
  return Math.max(1, Math.floor(ratio * 10) / 10);
}

export function buildWidgetDisplayList(
  widgetConfig: WidgetConfig,
  widgetData: WidgetData,
  sizeDp: SizeDp,
): DisplayList {
  const { appearance } = widgetConfig;
  const style = getLayoutStyle(widgetConfig.style, sizeDp);
  const { t } = widgetData.localization;
  const size = clampWidgetSize(style, sizeDp);
  const scale = getContentScale(style, size);
  const area = getContentArea(appearance, size, scale);
  const hasBottomTargets = size.height >= MIN_BOTTOM_TARGET_HEIGHT;
  const { node, accessibilityLabels, tapActions } = CONTENT_BUILDERS[style]({
    ...widgetData,
    config: widgetConfig,
    colors: getWidgetColors(appearance),
    size: { width: area.width / scale, height: area.height / scale },
    hasBottomTargets,
  });
  return {
    ...size,
    commands: [
      ...drawFrame(appearance, size, style === 'glass'),
      ...drawContent(appearance, node, area, scale),
    ],
    accessibilityLabels,
    tapActions: {
      ...tapActions,
      settings: { kind: 'configure', label: t('widget.action.configure') },
      ...(hasBottomTargets && {
        refresh: { kind: 'runCommand', command: 'refresh', label: t('widget.action.refresh') },
      }),
    },
  };
}
