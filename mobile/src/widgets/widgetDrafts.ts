import { exchangeIdSchema } from '@goldwick/market-data';
import type { z } from 'zod';
import { DEFAULT_WATCHLIST_COINS } from '../config/defaults';
import { settingsSchema } from '../domain/settings';
import {
  MAX_TITLE_CODE_POINTS,
  widgetAppearanceSchema,
  widgetConfigSchema,
  type WidgetAppearance,
  type WidgetConfig,
  type WidgetStyle,
} from '../domain/widgetConfig';
import { resolveWidgetPairs, type ExchangeSymbols } from '../domain/widgets/resolveWidgetPairs';
import { getDefaultAppearance } from './appearancePresets';

/** Android's `INVALID_APPWIDGET_ID`, for a preview that belongs to no placed widget. */
const UNPLACED_WIDGET_ID = 0;

const APPEARANCE_FIELDS = widgetAppearanceSchema.keyof().options;

/**
 * The configurator's form. `pairs` holds the user's choices unchanged, whatever the style and
 * exchange, so that trying another of either loses none of them.
 */
export const widgetDraftSchema = widgetConfigSchema.extend({
  /** Null follows the default exchange, which a fresh install does not know yet. */
  exchange: exchangeIdSchema.nullable(),
  /** Null leaves the refresh settings unchanged. */
  refreshSettings: settingsSchema.pick({ refreshMode: true, classicIntervalMin: true }).nullable(),
});
export type WidgetDraft = z.infer<typeof widgetDraftSchema>;

export function createWidgetDraft(style: WidgetStyle, widgetId = UNPLACED_WIDGET_ID): WidgetDraft {
  return {
    widgetId,
    style,
    exchange: null,
    pairs: [],
    chartType: 'candle',
    timeframe: '1h',
    page: 0,
    baseCurrency: null,
    title: '',
    appearance: getDefaultAppearance(style),
    refreshSettings: null,
  };
}

export function buildDraftConfig(draft: WidgetDraft, target: ExchangeSymbols): WidgetConfig {
  const { widgetId, style, chartType, timeframe, page, baseCurrency, appearance } = draft;
  return {
    widgetId,
    style,
    exchange: target.exchange,
    pairs: resolveWidgetPairs(style, draft.pairs, target, DEFAULT_WATCHLIST_COINS),
    chartType,
    timeframe,
    page,
    baseCurrency,
    title: [...draft.title.trim()].slice(0, MAX_TITLE_CODE_POINTS).join(''),
    appearance,
  };
}

export function isSameAppearance(first: WidgetAppearance, second: WidgetAppearance): boolean {
  return APPEARANCE_FIELDS.every(field => first[field] === second[field]);
}

/** A customized appearance is kept; a default one becomes the default of `style`. */
export function changeDraftStyle(draft: WidgetDraft, style: WidgetStyle): WidgetDraft {
  const isDefault = isSameAppearance(draft.appearance, getDefaultAppearance(draft.style));
  return {
    ...draft,
    style,
    appearance: isDefault ? getDefaultAppearance(style) : draft.appearance,
  };
}
