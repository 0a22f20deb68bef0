import type { ViewStyle } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { sizes, space } from '../../theme';

export const DRAGGABLE_ROW_HEIGHT = sizes.row + space.x2;

/** `position` is the dragged row's fractional index. */
export type RowDrag = { fromIndex: number; position: number };

type RowDragOptions = {
  index: number;
  rowCount: number;
  /** Shared by all rows. Its owner sets it to null once the new order is rendered. */
  drag: SharedValue<RowDrag | null>;
  onDrop: (toIndex: number) => void;
};

/** Returns how many rows the row at `index` is displaced; the others give way to the dragged one. */
function getRowOffset(index: number, { fromIndex, position }: RowDrag): number {
  'worklet';
  if (index === fromIndex) {
    return position - fromIndex;
  }
  return index > fromIndex ? -clamp(position - index + 1, 0, 1) : clamp(index - position + 1, 0, 1);
}

export function useRowDrag({ index, rowCount, drag, onDrop }: RowDragOptions): {
  gesture: ReturnType<typeof usePanGesture>;
  rowStyle: AnimatedStyle<ViewStyle>;
} {
  const gesture = usePanGesture({
    // Below the scroll view's touch slop, so that the handle receives the drag.
    minDistance: 1,
    onUpdate: ({ translationY }) => {
      'worklet';
      drag.set({
        fromIndex: index,
        position: clamp(index + translationY / DRAGGABLE_ROW_HEIGHT, 0, rowCount - 1),
      });
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onDrop, Math.round(drag.get()?.position ?? index));
    },
  });

  const rowStyle = useAnimatedStyle(() => {
    const currentDrag = drag.get();
    const offset = currentDrag ? getRowOffset(index, currentDrag) : 0;
    return {
      opacity: currentDrag && currentDrag.fromIndex !== index ? 0.5 : 1,
      transform: [{ translateY: offset * DRAGGABLE_ROW_HEIGHT }],
    };
  });

  return { gesture, rowStyle };
}
