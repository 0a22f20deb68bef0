import type { DisplayList, SizeDp } from '../../../mobile/src/domain/displayList';
import { WIDGET_STYLES, type WidgetStyle } from '../../../mobile/src/domain/widgetConfig';
import { WIDGET_SIZES } from '../../../mobile/src/domain/widgetSizes';
import { APPEARANCE_PRESETS } from '../../../mobile/src/widgets/appearancePresets';
import { buildBubbleDisplayList } from '../../../mobile/src/widgets/buildBubbleDisplayList';
import { buildSetupDisplayList } from '../../../mobile/src/widgets/buildSetupDisplayList';
import {
  buildSampleWidget,
  buildWidgetPrice,
  SAMPLE_LOCALIZATION,
  SAMPLE_MAX_AGE_MS,
  SAMPLE_TIME,
} from '../../../test/fixtures/widgets';
import { SAMPLE_PHOTO_FILE_NAME } from './samplePhoto';
import { getWidgetStates, type WidgetStates } from './widgetStates';

type SheetFigure = { caption: string; displayList: DisplayList };
type SheetSection = { title: string; backdrop?: 'light' | 'transparent'; figures: SheetFigure[] };

const TALL_CELL_SIZE = { width: 84, height: 112 };
const LANDSCAPE_CELL_SIZE = { width: 155, height: 60 };

const CUSTOMIZATIONS: WidgetStates = {
  ...Object.fromEntries(
    Object.entries(APPEARANCE_PRESETS).map(([name, appearance]) => [name, { appearance }]),
  ),
  'clear, dark text': { appearance: { ...APPEARANCE_PRESETS.light, opacity: 0 } },
  'half transparent': { appearance: { opacity: 55 } },
  photo: { appearance: { photoFileName: SAMPLE_PHOTO_FILE_NAME } },
  'missing photo': { appearance: { photoFileName: 'deleted.jpg' } },
  blue: { appearance: { bgColor: '#1F3A93' } },
  yellow: { appearance: { bgColor: '#F7C948', cornerRadius: 0 } },
  'mid grey': { appearance: { bgColor: '#777777' } },
  'border 8, radius 32, glow': {
    appearance: { borderColor: '#FF6FAE', borderWidth: 8, cornerRadius: 32, neonGlow: true },
  },
};

const BUBBLE_PRICES = {
  bubble: buildWidgetPrice(),
  stale: buildWidgetPrice({}, { hasFetchFailed: true }),
  loading: buildWidgetPrice({}, { ticker: null }),
  unavailable: buildWidgetPrice({ base: 'ABC' }, { isUnavailable: true }),
};

function buildStateFigures(style: WidgetStyle, states: WidgetStates): SheetFigure[] {
  return Object.entries(states).flatMap(([caption, overrides]) => {
    const figure = { caption, displayList: buildSampleWidget(style, overrides) };
    if (style !== 'portfolioPro') {
      return [figure];
    }
    const displayList = buildSampleWidget(style, { ...overrides, config: { page: 1 } });
    return [figure, { caption: `${caption}, page 2`, displayList }];
  });
}

function buildSizeFigures(getSize: (style: WidgetStyle) => SizeDp): SheetFigure[] {
  return WIDGET_STYLES.flatMap(style =>
    buildStateFigures(style, { [style]: { size: getSize(style) } }),
  );
}

function buildCellFigures(cellSize: SizeDp): SheetFigure[] {
  return buildSizeFigures(style => ({
    width: WIDGET_SIZES[style].columnCount * cellSize.width,
    height: WIDGET_SIZES[style].rowCount * cellSize.height,
  }));
}

function buildSetupAndBubbleFigures(): SheetFigure[] {
  const { standard, compact } = WIDGET_SIZES;
  const setupFigures = [standard.minSize, standard.defaultSize, compact.defaultSize].map(size => ({
    caption: `not set up, ${size.width}×${size.height}`,
    displayList: buildSetupDisplayList(SAMPLE_LOCALIZATION, size),
  }));
  const bubbleFigures = Object.entries(BUBBLE_PRICES).map(([caption, price]) => ({
    caption,
    displayList: buildBubbleDisplayList({
      price,
      now: SAMPLE_TIME,
      localization: SAMPLE_LOCALIZATION,
      maxAgeMs: SAMPLE_MAX_AGE_MS,
    }),
  }));
  return [...setupFigures, ...bubbleFigures];
}

export function buildSheetSections(): SheetSection[] {
  const customizedFigures = [
    ...buildStateFigures('standard', CUSTOMIZATIONS),
    ...buildStateFigures('glass', { glass: {} }),
  ];
  return [
    { title: 'default sizes', figures: buildSizeFigures(style => WIDGET_SIZES[style].defaultSize) },
    { title: 'smallest sizes', figures: buildSizeFigures(style => WIDGET_SIZES[style].minSize) },
    { title: 'largest sizes', figures: buildSizeFigures(() => ({ width: 420, height: 600 })) },
    {
      title: 'tall portrait row',
      figures: buildSizeFigures(style => ({ ...WIDGET_SIZES[style].defaultSize, height: 110 })),
    },
    { title: 'tall portrait cells', figures: buildCellFigures(TALL_CELL_SIZE) },
    { title: 'landscape sizes', figures: buildCellFigures(LANDSCAPE_CELL_SIZE) },
    { title: 'one landscape row', figures: buildSizeFigures(() => ({ width: 620, height: 60 })) },
    { title: 'customization', figures: customizedFigures },
    { title: 'light wallpaper', backdrop: 'light', figures: customizedFigures },
    ...WIDGET_STYLES.map(style => ({
      title: `${style} states`,
      figures: buildStateFigures(style, getWidgetStates(style)),
    })),
    { title: 'setup and bubble', figures: buildSetupAndBubbleFigures() },
    {
      // `npm run generate` captures these figures as the Android picker's preview images.
      title: 'picker previews',
      backdrop: 'transparent',
      figures: WIDGET_STYLES.map(style => ({
        caption: style,
        displayList: buildSampleWidget(style),
      })),
    },
  ];
}
