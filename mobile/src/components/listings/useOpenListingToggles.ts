import { useAppNavigation } from '../hooks/useAppNavigation';

export function useOpenListingToggles(): () => void {
  const navigation = useAppNavigation();
  return () =>
    navigation.navigate(
      'Tabs',
      { screen: 'Alerts', params: { section: 'listings' } },
      { pop: true },
    );
}
