import type { PairRef, Timeframe } from '@goldwick/market-data';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPairName } from '../../domain/pairs/formatPairName';
import { CHART_COMMAND_NAMES, type ChartCommands } from './chartCommands';

type Props = { pair: PairRef; timeframe: Timeframe; commands: ChartCommands };

/** Names the chart for TalkBack, and offers `commands` in its actions menu. */
function ChartAccessibilityTarget({ pair, timeframe, commands }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t('charts.chartLabel', {
    pair: formatPairName(pair),
    timeframe: t(`charts.timeframe.long.${timeframe}`),
  });
  const actions = CHART_COMMAND_NAMES.map(name => ({ name, label: t(`charts.control.${name}`) }));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityActions={actions}
      onAccessibilityAction={({ nativeEvent }) => {
        const name = CHART_COMMAND_NAMES.find(item => item === nativeEvent.actionName);
        if (name) {
          commands[name]();
        }
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}

export default memo(ChartAccessibilityTarget);
