import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { radii, tints } from '../../theme';

type Props = { width?: DimensionValue; height: DimensionValue; isRound?: boolean };

export default function Skeleton({ width = '100%', height, isRound = false }: Props): ReactElement {
  return <View aria-hidden style={[styles.block, isRound && styles.round, { width, height }]} />;
}

const styles = StyleSheet.create({
  block: { backgroundColor: tints.neutral, borderRadius: radii.badge },
  round: { borderRadius: radii.full },
});
