import { useWindowDimensions } from 'react-native';
import { useIsWideLayout } from '../components/hooks/useIsWideLayout';

/** Returns null for the landscape chart on a phone, which hides the tabs. */
export function useTabBarEdge(tabName: string | undefined): 'left' | 'bottom' | null {
  const { width, height } = useWindowDimensions();
  if (useIsWideLayout()) {
    return 'left';
  }
  return tabName === 'Charts' && width > height ? null : 'bottom';
}
