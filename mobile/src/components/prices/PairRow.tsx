import type { PairRef } from '@goldwick/market-data';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../../theme';
import FocusPressable from '../common/FocusPressable';
import PairLabel from './PairLabel';

type Props = {
  pair: PairRef;
  subtitle?: string;
  sparkline?: ReactNode;
  onPress: (pair: PairRef) => void;
  children: ReactNode;
};

export default function PairRow({
  pair,
  subtitle,
  sparkline,
  onPress,
  children,
}: Props): ReactElement {
  return (
    <FocusPressable onPress={() => onPress(pair)} style={styles.row}>
      <PairLabel pair={pair} subtitle={subtitle}>
        {sparkline}
      </PairLabel>
      {children}
    </FocusPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: space.x1,
    minHeight: sizes.row,
    paddingHorizontal: space.x3,
  },
});
