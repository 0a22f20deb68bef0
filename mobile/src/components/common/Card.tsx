import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { palette, radii, space, tints } from '../../theme';

type Props = ViewProps & {
  /** `headline` has a gold border; `rows` has no padding, for rows that bring their own. */
  variant?: 'default' | 'headline' | 'rows';
};

export default function Card({ variant = 'default', style, ...viewProps }: Props): ReactElement {
  return <View {...viewProps} style={[styles.card, styles[variant], style]} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  default: { padding: space.x3 },
  headline: { borderColor: tints.accentBorder, padding: space.x4 },
  rows: { overflow: 'hidden' },
});
