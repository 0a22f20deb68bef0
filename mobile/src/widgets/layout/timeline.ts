import type { Visibility } from '../../domain/displayList';
import { createStack, type LayoutNode } from './LayoutNode';

/** Consecutive intervals that cover all time. The first has no start, and the last has no end. */
export type Timeline<State> = { state: State; visibility: Visibility }[];

/** `getState` must be constant between `transitionTimes`. Adjacent identical states are merged. */
export function buildTimeline<State>(
  now: number,
  transitionTimes: number[],
  getState: (time: number) => State,
): Timeline<State> {
  const futureTimes = transitionTimes
    .filter(time => time > now)
    .sort((first, second) => first - second);
  let current: Timeline<State>[number] = { state: getState(now), visibility: {} };
  const timeline = [current];
  for (const time of futureTimes) {
    const state = getState(time);
    if (state !== current.state) {
      current.visibility.visibleUntil = time;
      current = { state, visibility: { visibleFrom: time } };
      timeline.push(current);
    }
  }
  return timeline;
}

/** Draws one node per interval, so that Kotlin can repaint without JS. Timeline nodes must not be nested. */
export function createTimelineNode<State>(
  timeline: Timeline<State>,
  createNode: (state: State) => LayoutNode,
): LayoutNode {
  return createStack(
    timeline.map(({ state, visibility }) => {
      const node = createNode(state);
      return {
        ...node,
        draw: (x, y) => node.draw(x, y).map(command => ({ ...command, ...visibility })),
      };
    }),
  );
}
