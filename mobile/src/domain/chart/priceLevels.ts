import { clampValue } from './viewport';

export const PRICE_TAG_HEIGHT = 20;

/** Both limits apply to each side of the last price, nearest alerts first. */
const MAX_ALERT_LINE_COUNT = 20;
const MAX_ALERT_TAG_COUNT = 3;

/** A price that is marked with a line across the plot and a tag on the axis. */
export type PriceLevel = {
  kind: 'lastPrice' | 'stalePrice' | 'alert';
  price: number;
  /** A level outside the pane has no line, and its tag stays at that edge. */
  placement: 'above' | 'inside' | 'below';
  lineY: number;
  /** Differs from `lineY` where tags would overlap. Null when the axis has no room for the tag. */
  tagY: number | null;
};

type PricePane = { height: number; getY: (price: number) => number };

function getPlacement(y: number, { height }: PricePane): PriceLevel['placement'] {
  if (y < 0) {
    return 'above';
  }
  return y > height ? 'below' : 'inside';
}

function clampTagY(y: number, { height }: PricePane): number {
  return clampValue(y, PRICE_TAG_HEIGHT / 2, height - PRICE_TAG_HEIGHT / 2);
}

/** Stacks the tags of `prices` away from `lastPriceTagY`: upwards for a `direction` of -1. */
function stackAlertLevels(
  prices: number[],
  direction: -1 | 1,
  lastPriceTagY: number,
  pane: PricePane,
): PriceLevel[] {
  let previousTagY = lastPriceTagY;
  return prices.slice(0, MAX_ALERT_LINE_COUNT).map((price, index) => {
    const lineY = pane.getY(price);
    const distance = Math.max(
      (clampTagY(lineY, pane) - previousTagY) * direction,
      PRICE_TAG_HEIGHT,
    );
    const tagY = previousTagY + distance * direction;
    const hasRoom = index < MAX_ALERT_TAG_COUNT && Math.abs(clampTagY(tagY, pane) - tagY) < 1;
    previousTagY = tagY;
    return {
      kind: 'alert',
      price,
      placement: getPlacement(lineY, pane),
      lineY,
      tagY: hasRoom ? tagY : null,
    };
  });
}

/** Returns the levels in drawing order, which ends with the last price. */
export function listPriceLevels(
  lastPrice: number,
  alertPrices: readonly number[],
  pane: PricePane,
  { isStale = false } = {},
): PriceLevel[] {
  const ascendingPrices = [...new Set(alertPrices)].sort((first, second) => first - second);
  const pricesAbove = ascendingPrices.filter(price => price >= lastPrice);
  const pricesBelow = ascendingPrices.filter(price => price < lastPrice).reverse();
  const lineY = pane.getY(lastPrice);
  // The nearest alert of each side always has room for its tag.
  const tagY = clampValue(
    clampTagY(lineY, pane),
    pricesAbove.length > 0 ? 1.5 * PRICE_TAG_HEIGHT : 0,
    pane.height - (pricesBelow.length > 0 ? 1.5 * PRICE_TAG_HEIGHT : 0),
  );
  const kind = isStale ? 'stalePrice' : 'lastPrice';
  return [
    ...stackAlertLevels(pricesAbove, -1, tagY, pane),
    ...stackAlertLevels(pricesBelow, 1, tagY, pane),
    { kind, price: lastPrice, placement: getPlacement(lineY, pane), lineY, tagY },
  ];
}
