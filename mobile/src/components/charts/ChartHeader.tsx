import type { PairRef } from '@goldwick/market-data';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import PanelLeftClose from 'lucide-react-native/icons/panel-left-close';
import PanelLeftOpen from 'lucide-react-native/icons/panel-left-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import Star from 'lucide-react-native/icons/star';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPairName } from '../../domain/pairs/formatPairName';
import { useServices } from '../../platform/ServicesContext';
import { saveChartSettings } from '../../tasks/charts/saveChartSettings';
import { palette, space } from '../../theme';
import CircleButton from '../common/CircleButton';
import ThemedText from '../common/ThemedText';
import UnderlineTabs from '../common/UnderlineTabs';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useWatchlistToggle } from '../hooks/useWatchlistToggle';
import InlinePrice from './InlinePrice';
import PairButton from './PairButton';
import PriceSummary from './PriceSummary';
import { useTimeframeSelect } from './useChartSettings';

type Props = {
  pair: PairRef;
  isLandscape: boolean;
  canShare: boolean;
  canSetAlert: boolean;
  onChoosePair: () => void;
  onSetAlert: () => void;
  onShare: () => void;
  onRefresh: () => void;
};

/** A TV has no share sheet, and shows a refresh button in its position. */
function HeaderActions({
  pair,
  canShare,
  onShare,
  onRefresh,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const { t } = useTranslation();
  const { isTv } = useServices().device;
  const { isListed, label, togglePair } = useWatchlistToggle(pair);
  return (
    <View style={styles.actions}>
      {children}
      <CircleButton
        icon={Star}
        label={label}
        color={isListed ? 'accent' : 'textPrimary'}
        isIconFilled={isListed}
        onPress={togglePair}
      />
      {isTv ? (
        <CircleButton icon={RefreshCw} label={t('common.action.refresh')} onPress={onRefresh} />
      ) : (
        <CircleButton
          icon={Share2}
          label={t('charts.share.action')}
          isDisabled={!canShare}
          onPress={onShare}
        />
      )}
    </View>
  );
}

function PortraitHeader(props: Props): ReactElement {
  const timeframeSelect = useTimeframeSelect();
  return (
    <View style={styles.portrait}>
      <View style={styles.row}>
        <PairButton pair={props.pair} variant="title" onPress={props.onChoosePair} />
        <HeaderActions {...props} />
      </View>
      <PriceSummary pair={props.pair} />
      <UnderlineTabs {...timeframeSelect} isStretched />
    </View>
  );
}

function LandscapeHeader(props: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { timeframe, isSideMenuCollapsed } = useAppSelector(state => state.chartSettings);
  return (
    <View style={[styles.row, styles.landscape]}>
      <CircleButton
        icon={isSideMenuCollapsed ? PanelLeftOpen : PanelLeftClose}
        label={t(isSideMenuCollapsed ? 'charts.menu.expand' : 'charts.menu.collapse')}
        onPress={() => dispatch(saveChartSettings({ isSideMenuCollapsed: !isSideMenuCollapsed }))}
      />
      <View style={styles.headline}>
        {isSideMenuCollapsed && (
          <ThemedText role="heading" variant="titleMedium">
            {`${formatPairName(props.pair)} · ${t(`charts.timeframe.short.${timeframe}`)}`}
          </ThemedText>
        )}
        <InlinePrice pair={props.pair} />
      </View>
      <HeaderActions {...props}>
        {isSideMenuCollapsed && (
          <CircleButton
            icon={BellPlus}
            label={t('charts.setAlert')}
            isDisabled={!props.canSetAlert}
            onPress={props.onSetAlert}
          />
        )}
      </HeaderActions>
    </View>
  );
}

export default function ChartHeader(props: Props): ReactElement {
  return props.isLandscape ? <LandscapeHeader {...props} /> : <PortraitHeader {...props} />;
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: space.x2, paddingVertical: space.x2 },
  portrait: { borderBottomWidth: 1, borderColor: palette.border },
  landscape: { gap: space.x3, paddingBottom: 0 },
  headline: {
    alignItems: 'center',
    columnGap: space.x3,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  actions: { flexDirection: 'row', gap: space.x2, marginLeft: 'auto' },
});
