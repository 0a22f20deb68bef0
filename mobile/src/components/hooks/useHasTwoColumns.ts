import { useWindowDimensions } from 'react-native';

const TWO_COLUMN_MIN_WIDTH = 780;

/** True when two phone-sized columns fit: on TV, and on tablets and large phones in landscape. */
export function useHasTwoColumns(): boolean {
  return useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
}
