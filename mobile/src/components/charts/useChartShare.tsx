import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { APP_NAME } from '../../config/defaults';
import { useServices } from '../../platform/ServicesContext';
import { useSnackbar } from '../hooks/useSnackbar';
import ShareCard, { type ChartSnapshot } from './ShareCard';

type ChartShare = {
  /** Render this behind the screen's content. */
  shareCard: ReactNode;
  /** Does nothing while an earlier image is being shared. */
  shareChart: (snapshot: ChartSnapshot) => void;
};

function buildFileName({ pair, timeframe }: ChartSnapshot): string {
  const parts = [APP_NAME, pair.base, pair.quote, timeframe];
  return `${parts
    .map(part => part.replace(/\W/g, ''))
    .filter(Boolean)
    .join('-')}.png`;
}

function waitForFrame(): Promise<unknown> {
  return new Promise(resolve => requestAnimationFrame(resolve));
}

export function useChartShare(): ChartShare {
  const { t } = useTranslation();
  const { sharer, logger } = useServices();
  const showSnackbar = useSnackbar();
  const cardRef = useRef<View>(null);
  const [snapshot, setSnapshot] = useState<ChartSnapshot | null>(null);
  const fileName = snapshot ? buildFileName(snapshot) : '';

  const captureCard = useCallback(async () => {
    try {
      // Android mounts a commit in the next frame, and has drawn it by the one after.
      await waitForFrame();
      await waitForFrame();
      await sharer.shareViewAsPng(cardRef, fileName);
    } catch (error) {
      logger.logError(`Sharing ${fileName} failed`, error);
      showSnackbar({ text: t('charts.share.failed'), isError: true });
    } finally {
      setSnapshot(null);
    }
  }, [fileName, logger, sharer, showSnackbar, t]);

  return {
    shareCard: snapshot && <ShareCard ref={cardRef} snapshot={snapshot} onRendered={captureCard} />,
    shareChart: newSnapshot => setSnapshot(pendingSnapshot => pendingSnapshot ?? newSnapshot),
  };
}
