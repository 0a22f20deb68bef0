import { useWindowDimensions } from 'react-native';
import { useServices } from '../../platform/ServicesContext';

const TABLET_MIN_SIDE_DP = 600;

/** True on TV and tablets, which have a side rail. A phone in landscape is not wide. */
export function useIsWideLayout(): boolean {
  const { device } = useServices();
  const { width, height } = useWindowDimensions();
  return device.isTv || Math.min(width, height) >= TABLET_MIN_SIDE_DP;
}
