import { useWindowDimensions } from 'react-native';

const MIN_COLUMN_WIDTH = 320;

/** True in a landscape window that fits two phone-sized columns, which includes TV. */
export function useHasTwoColumns(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width >= 2 * MIN_COLUMN_WIDTH;
}
