import type { Pair } from '@goldwick/market-data';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getChangeColor, palette, radii, space, tints, type ColorToken } from '../../theme';
import ThemedText from '../common/ThemedText';
import { useFormatter } from '../hooks/storeHooks';

type Props = {
  changePct: number | null;
  /** `filled` is for list rows, `tinted` for a headline figure. */
  variant?: 'filled' | 'tinted';
  /** `utcDay` adds the "today" label. */
  changeBasis?: Pair['changeBasis'];
  isStale?: boolean;
};

function getBadgeColors({ changePct, variant, isStale }: Props): {
  background: string;
  text: ColorToken;
} {
  if (changePct === null || isStale) {
    return { background: tints.neutral, text: 'textSecondary' };
  }
  const color = getChangeColor(changePct);
  return variant === 'tinted'
    ? { background: tints[color], text: color }
    : { background: palette[color], text: 'textOnFill' };
}

export default function ChangeBadge(props: Props): ReactElement {
  const { changePct, changeBasis, variant = 'filled' } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { background, text } = getBadgeColors(props);
  return (
    <View style={[styles.badge, styles[variant], { backgroundColor: background }]}>
      <ThemedText variant="labelMedium" weight="bold" color={text}>
        {changePct === null ? '–' : formatter.formatPercentChange(changePct)}
      </ThemedText>
      {changeBasis === 'utcDay' && (
        <ThemedText variant="bodySmall" color={text}>
          {t('common.changeToday')}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.badge,
    justifyContent: 'center',
    paddingHorizontal: space.x2,
  },
  filled: { minHeight: 28, minWidth: 72 },
  tinted: { flexDirection: 'row', gap: space.x1, minHeight: 22 },
});
