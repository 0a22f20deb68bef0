import type { SizeDp } from '../../domain/displayList';
import { widgetStyleSchema } from '../../domain/widgetConfig';
import { WIDGET_SIZES } from '../../domain/widgetSizes';
import type { KeyValueStorage } from '../KeyValueStorage';
import type { PlacedWidget, WidgetHost } from '../WidgetHost';
import { WIDGET_KEY_PREFIX } from './nativeNames';
import type { LauncherWidget, Spec } from './specs/NativeWidgets';

function getRecordKey(widgetId: number): string {
  return `${WIDGET_KEY_PREFIX}${widgetId}`;
}

function getReportedSize(width: number, height: number): SizeDp | null {
  return width > 0 && height > 0 ? { width, height } : null;
}

/** A widget is narrowest and tallest in portrait, and widest and shortest in landscape. */
function parseLauncherWidget(widget: LauncherWidget): PlacedWidget {
  const providerStyle = widgetStyleSchema.parse(widget.providerStyle);
  const portraitSize =
    getReportedSize(widget.minWidth, widget.maxHeight) ?? WIDGET_SIZES[providerStyle].defaultSize;
  const landscapeSize = getReportedSize(widget.maxWidth, widget.minHeight) ?? portraitSize;
  return { widgetId: widget.widgetId, providerStyle, portraitSize, landscapeSize };
}

export function createWidgetHost(storage: KeyValueStorage, nativeWidgets: Spec): WidgetHost {
  return {
    listPlacedWidgets: async () => (await nativeWidgets.listWidgets()).map(parseLauncherWidget),
    async publishRecords(records) {
      const entries = records.map(({ widgetId, record }) => [
        getRecordKey(widgetId),
        JSON.stringify(record),
      ]);
      await storage.setMany(Object.fromEntries(entries));
      await nativeWidgets.drawStoredRecords(records.map(({ widgetId }) => widgetId));
    },
    removeRecords: widgetIds => storage.removeMany(widgetIds.map(getRecordKey)),
    requestPin: style => nativeWidgets.requestPin(style),
    finishConfiguration: isSaved => nativeWidgets.finishConfiguration(isSaved),
  };
}
