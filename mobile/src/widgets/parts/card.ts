import type { SizeDp } from '../../domain/displayList';
import { createBox, createColumn, type LayoutNode } from '../layout/LayoutNode';
import type { WidgetContext } from '../WidgetContext';

const MIN_CARD_HEIGHT = 58;
const SECTION_GAP = 2;

type CardSections = {
  header: LayoutNode;
  footer: LayoutNode;
  createBody(bodySize: SizeDp): LayoutNode;
};

/** False when the content area is too short for a header, a body and a footer. */
export function hasCardHeight({ size }: WidgetContext): boolean {
  return size.height >= MIN_CARD_HEIGHT;
}

/** The body is centred vertically in the height that the header and the footer leave. */
export function createCard(
  { size }: WidgetContext,
  { header, footer, createBody }: CardSections,
): LayoutNode {
  const bodySize = {
    width: size.width,
    height: size.height - header.height - footer.height - 2 * SECTION_GAP,
  };
  return createColumn([header, createBox(createBody(bodySize), bodySize), footer], SECTION_GAP);
}
