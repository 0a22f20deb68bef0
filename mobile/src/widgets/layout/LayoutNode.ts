import type { DrawCommand, SizeDp, TextCommand } from '../../domain/displayList';

/** A measured box. `draw` takes its top-left corner and returns commands that stay inside the box. */
export type LayoutNode = SizeDp & { draw(x: number, y: number): DrawCommand[] };

export type Alignment = TextCommand['align'];

export const ALIGNMENT_FRACTIONS: Record<Alignment, number> = { left: 0, center: 0.5, right: 1 };

/** Rows and columns leave no gap for it. */
export const EMPTY_NODE: LayoutNode = { width: 0, height: 0, draw: () => [] };

function sumExtents(nodes: LayoutNode[], axis: keyof SizeDp, gap: number): number {
  return nodes.reduce((sum, node) => sum + node[axis], gap * Math.max(0, nodes.length - 1));
}

export function findMaxExtent(nodes: LayoutNode[], axis: keyof SizeDp): number {
  return nodes.reduce((max, node) => Math.max(max, node[axis]), 0);
}

/** The width that `node` takes from a row, including the gap after it. */
export function getOccupiedWidth(node: LayoutNode, gap: number): number {
  return node === EMPTY_NODE ? 0 : node.width + gap;
}

/** Lays out from left to right, centred vertically. */
export function createRow(children: LayoutNode[], gap: number): LayoutNode {
  const nodes = children.filter(node => node !== EMPTY_NODE);
  if (nodes.length <= 1) {
    return nodes[0] ?? EMPTY_NODE;
  }
  const height = findMaxExtent(nodes, 'height');
  return {
    width: sumExtents(nodes, 'width', gap),
    height,
    draw(x, y) {
      const commands: DrawCommand[] = [];
      let left = x;
      for (const node of nodes) {
        commands.push(...node.draw(left, y + (height - node.height) / 2));
        left += node.width + gap;
      }
      return commands;
    },
  };
}

export function createColumn(
  children: LayoutNode[],
  gap: number,
  align: Alignment = 'left',
): LayoutNode {
  const nodes = children.filter(node => node !== EMPTY_NODE);
  if (nodes.length <= 1) {
    return nodes[0] ?? EMPTY_NODE;
  }
  const width = findMaxExtent(nodes, 'width');
  return {
    width,
    height: sumExtents(nodes, 'height', gap),
    draw(x, y) {
      const commands: DrawCommand[] = [];
      let top = y;
      for (const node of nodes) {
        commands.push(...node.draw(x + (width - node.width) * ALIGNMENT_FRACTIONS[align], top));
        top += node.height + gap;
      }
      return commands;
    },
  };
}

/** Puts `node` in a box of `size`, centred vertically. An omitted dimension is the node's own. */
export function createBox(
  node: LayoutNode,
  size: Partial<SizeDp>,
  align: Alignment = 'left',
): LayoutNode {
  const { width = node.width, height = node.height } = size;
  return {
    width,
    height,
    draw: (x, y) =>
      node.draw(
        x + (width - node.width) * ALIGNMENT_FRACTIONS[align],
        y + (height - node.height) / 2,
      ),
  };
}

/** Puts `leading` at the left edge and `trailing` at the right edge of `width`. */
export function createSplitRow(
  leading: LayoutNode,
  trailing: LayoutNode,
  width: number,
): LayoutNode {
  return createRow([createBox(leading, { width: width - trailing.width }), trailing], 0);
}

/** Draws `nodes` over each other from the left edge, centred vertically. */
export function createStack(nodes: LayoutNode[]): LayoutNode {
  const height = findMaxExtent(nodes, 'height');
  return {
    width: findMaxExtent(nodes, 'width'),
    height,
    draw: (x, y) => nodes.flatMap(node => node.draw(x, y + (height - node.height) / 2)),
  };
}

/** Returns the first candidate that fits in `maxSize`, or `EMPTY_NODE`. */
export function selectFitting(candidates: LayoutNode[], maxSize: Partial<SizeDp>): LayoutNode {
  const { width = Infinity, height = Infinity } = maxSize;
  return candidates.find(node => node.width <= width && node.height <= height) ?? EMPTY_NODE;
}
