import type { SizeDp, WidgetRecord } from '../../mobile/src/domain/displayList';
import type { WidgetStyle } from '../../mobile/src/domain/widgetConfig';
import { WIDGET_SIZES } from '../../mobile/src/domain/widgetSizes';
import type { PlacedWidget, WidgetHost } from '../../mobile/src/platform/WidgetHost';

type LauncherCallbacks = {
  onWidgetPinned(): void;
  onConfigurationFinished(isSaved: boolean): void;
};

export class FakeWidgetHost implements WidgetHost {
  placedWidgets: PlacedWidget[] = [];
  records: Record<number, WidgetRecord> = {};
  nextWidgetId = 1;
  canPin = true;
  /** The number of records drawn. */
  drawCount = 0;

  constructor(private readonly callbacks: LauncherCallbacks) {}

  async listPlacedWidgets(): Promise<PlacedWidget[]> {
    return this.placedWidgets;
  }

  async publishRecords(records: { widgetId: number; record: WidgetRecord }[]): Promise<void> {
    for (const { widgetId, record } of records) {
      this.records[widgetId] = JSON.parse(JSON.stringify(record));
      this.drawCount += 1;
    }
  }

  async removeRecords(widgetIds: number[]): Promise<void> {
    widgetIds.forEach(widgetId => delete this.records[widgetId]);
  }

  /** Like most launchers, pins without opening the configuration activity. */
  async requestPin(style: WidgetStyle): Promise<boolean> {
    if (this.canPin) {
      this.addWidget(style);
      this.callbacks.onWidgetPinned();
    }
    return this.canPin;
  }

  finishConfiguration(isSaved: boolean): void {
    this.callbacks.onConfigurationFinished(isSaved);
  }

  /** Returns the new widget's id. */
  addWidget(providerStyle: WidgetStyle): number {
    const widgetId = this.nextWidgetId;
    const { defaultSize } = WIDGET_SIZES[providerStyle];
    this.nextWidgetId += 1;
    this.placedWidgets = [
      ...this.placedWidgets,
      { widgetId, providerStyle, portraitSize: defaultSize, landscapeSize: defaultSize },
    ];
    return widgetId;
  }

  setWidgetSize(widgetId: number, size: SizeDp): void {
    this.placedWidgets = this.placedWidgets.map(widget =>
      widget.widgetId === widgetId
        ? { ...widget, portraitSize: size, landscapeSize: size }
        : widget,
    );
  }

  deleteWidget(widgetId: number): void {
    this.placedWidgets = this.placedWidgets.filter(widget => widget.widgetId !== widgetId);
  }
}
