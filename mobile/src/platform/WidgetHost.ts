import type { SizeDp, WidgetRecord } from '../domain/displayList';
import type { WidgetStyle } from '../domain/widgetConfig';

export type PlacedWidget = {
  widgetId: number;
  /** The style of the provider that the user picked in the launcher. */
  providerStyle: WidgetStyle;
  portraitSize: SizeDp;
  landscapeSize: SizeDp;
};

export interface WidgetHost {
  /** Empty on a device without widgets. Includes a widget whose placement is being configured. */
  listPlacedWidgets(): Promise<PlacedWidget[]>;
  /** Stores each record, for repainting without JS, and draws it. */
  publishRecords(records: { widgetId: number; record: WidgetRecord }[]): Promise<void>;
  removeRecords(widgetIds: number[]): Promise<void>;
  /** Resolves to false when the launcher cannot pin. True does not mean that the user accepted. */
  requestPin(style: WidgetStyle): Promise<boolean>;
  /** Closes the configuration activity. The launcher removes a new widget unless `isSaved`. */
  finishConfiguration(isSaved: boolean): void;
}
