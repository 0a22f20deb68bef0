import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, type ColorToken } from '../../theme';

type Props = {
  orientation: 'horizontal' | 'vertical';
  /** The y of a horizontal line, or the x of a vertical one. */
  offset: number;
  length: number;
  color: ColorToken;
};

export default function DashedLine({ orientation, offset, length, color }: Props): ReactElement {
  const frame =
    orientation === 'horizontal'
      ? { top: offset, width: length }
      : { left: offset, height: length };
  return (
    <View style={[styles.line, styles[orientation], frame, { borderColor: palette[color] }]} />
  );
}

const styles = StyleSheet.create({
  line: { borderStyle: 'dashed', opacity: 0.75, position: 'absolute' },
  horizontal: { borderTopWidth: 1, left: 0, marginTop: -0.5 },
  vertical: { borderLeftWidth: 1, marginLeft: -0.5, top: 0 },
});
