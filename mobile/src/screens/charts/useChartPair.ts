import { extractPairRef, type PairRef } from '@goldwick/market-data';
import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../components/hooks/storeHooks';
import type { TabRoutes } from '../../config/routes';
import { resolveChartLink, type ChartLinkFailure } from '../../tasks/charts/resolveChartLink';
import { saveChartSettings } from '../../tasks/charts/saveChartSettings';

type RouteParams = TabRoutes['Charts'];

type PairSelection =
  | { status: 'selected'; pair: PairRef }
  | { status: 'resolving' }
  | { status: 'empty' }
  | ChartLinkFailure;

type ChartPair = {
  selection: PairSelection;
  selectPair: (pair: PairRef) => void;
  retryLink: () => void;
};

/**
 * The pair of the most recent link or choice, or else the first of the watchlist. Each navigation
 * has a new `routeParams` object, so a repeated link is applied again.
 */
export function useChartPair(routeParams: RouteParams): ChartPair {
  const dispatch = useAppDispatch();
  const savedPair = useAppSelector(state => state.chartSettings.pair);
  const defaultPair = useAppSelector(state => state.watchlist[0]);
  const [handledLink, setHandledLink] = useState<{
    params?: RouteParams;
    failure?: ChartLinkFailure;
  }>({});
  const isResolving = routeParams !== undefined && routeParams !== handledLink.params;

  useEffect(() => {
    if (!isResolving) {
      return undefined;
    }
    let isSuperseded = false;
    void dispatch(resolveChartLink(routeParams)).then(result => {
      if (isSuperseded) {
        return;
      }
      if (result.status === 'resolved') {
        void dispatch(saveChartSettings({ pair: result.pair }));
        setHandledLink({ params: routeParams });
      } else {
        setHandledLink({ params: routeParams, failure: result });
      }
    });
    return () => {
      isSuperseded = true;
    };
  }, [dispatch, isResolving, routeParams]);

  // Saving the default keeps it on screen when the star removes it from the watchlist.
  useEffect(() => {
    if (!savedPair && defaultPair && !isResolving) {
      void dispatch(saveChartSettings({ pair: defaultPair }));
    }
  }, [defaultPair, dispatch, isResolving, savedPair]);

  function getSelection(): PairSelection {
    if (isResolving) {
      return { status: 'resolving' };
    }
    if (routeParams && handledLink.failure) {
      return handledLink.failure;
    }
    const pair = savedPair ?? defaultPair;
    return pair ? { status: 'selected', pair } : { status: 'empty' };
  }

  return {
    selection: getSelection(),
    selectPair: pair => {
      void dispatch(saveChartSettings({ pair: extractPairRef(pair) }));
      setHandledLink({ params: routeParams });
    },
    retryLink: () => setHandledLink({}),
  };
}
