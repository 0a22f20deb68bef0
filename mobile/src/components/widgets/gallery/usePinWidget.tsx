import { useEffect, useState, type ReactNode } from 'react';
import type { WidgetStyle } from '../../../domain/widgetConfig';
import { useServices } from '../../../platform/ServicesContext';
import { selectDisplayedConfig } from '../../../store/widgets/selectors';
import { useAppSelector } from '../../hooks/storeHooks';
import { useIsVisible } from '../../hooks/useIsVisible';
import PinInstructionSheet from './PinInstructionSheet';

type WidgetPinner = {
  pinWidget: (style: WidgetStyle) => Promise<void>;
  /** The caller must render it. It appears when the launcher cannot pin. */
  instructionSheet: ReactNode;
};

/** Most launchers skip the configuration activity when pinning, so `onSetupNeeded` reports the id. */
export function usePinWidget(onSetupNeeded: (widgetId: number) => void): WidgetPinner {
  const { widgetHost, logger } = useServices();
  const isVisible = useIsVisible();
  const placedWidgets = useAppSelector(state => state.widgetSession.placedWidgets);
  const placedIds = placedWidgets.map(widget => widget.widgetId);
  const [idsBeforeRequest, setIdsBeforeRequest] = useState<number[] | null>(null);
  const [instructionStyle, setInstructionStyle] = useState<WidgetStyle | null>(null);

  const newIds = idsBeforeRequest ? placedIds.filter(id => !idsBeforeRequest.includes(id)) : [];
  const unconfiguredId = useAppSelector(state =>
    newIds.find(widgetId => !selectDisplayedConfig(state, widgetId)),
  );

  useEffect(() => {
    if (isVisible && unconfiguredId !== undefined) {
      setIdsBeforeRequest(null);
      onSetupNeeded(unconfiguredId);
    }
  }, [isVisible, onSetupNeeded, unconfiguredId]);

  async function pinWidget(style: WidgetStyle): Promise<void> {
    setIdsBeforeRequest(placedIds);
    const isSupported = await widgetHost.requestPin(style).catch(error => {
      logger.logError('requestPin failed', error);
      return false;
    });
    if (!isSupported) {
      setInstructionStyle(style);
    }
  }

  const instructionSheet = instructionStyle && (
    <PinInstructionSheet widgetStyle={instructionStyle} onClose={() => setInstructionStyle(null)} />
  );
  return { pinWidget, instructionSheet };
}
