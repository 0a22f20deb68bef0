import type { PairRef } from '@goldwick/market-data';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { StackNavigation } from '../../config/routes';

export function useAppNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}

export function useOpenChart(): (pair: PairRef) => void {
  const navigation = useAppNavigation();
  return useCallback(
    ({ exchange, symbol }) =>
      navigation.navigate(
        'Tabs',
        { screen: 'Charts', params: { exchange, symbol } },
        { pop: true },
      ),
    [navigation],
  );
}
