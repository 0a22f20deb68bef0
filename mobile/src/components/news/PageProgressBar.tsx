import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme';
import AccessibleView from '../common/AccessibleView';

/** Shows that loading has started before the first progress event. */
const MIN_VISIBLE_PERCENT = 8;

type Props = {
  /** 0 to 1. */
  progress: number;
};

/** Overlays the top edge of its parent. */
export default function PageProgressBar({ progress }: Props): ReactElement {
  const { t } = useTranslation();
  const percent = Math.round(progress * 100);
  return (
    <AccessibleView
      role="progressbar"
      aria-label={t('news.article.loading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${Math.max(MIN_VISIBLE_PERCENT, percent)}%` }]} />
    </AccessibleView>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: palette.border, left: 0, position: 'absolute', right: 0, top: 0 },
  fill: { backgroundColor: palette.accent, height: 3 },
});
