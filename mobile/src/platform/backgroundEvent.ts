import { z } from 'zod';
import { WIDGET_COMMANDS } from '../domain/displayList';

const widgetIdsSchema = z.array(z.number().int());

/** What Kotlin passes to the Headless JS task. `pushReceived` alone comes from `PushReceiver`. */
export const backgroundEventSchema = z.discriminatedUnion('type', [
  // `periodic` is WorkManager, `service` is an aggressive tick, and `manual` follows a widget tap.
  z.object({ type: z.literal('refresh'), trigger: z.enum(['periodic', 'service', 'manual']) }),
  // The service's tick in classic mode, where it runs for the bubble alone.
  z.object({ type: z.literal('bubbleTick') }),
  z.object({ type: z.literal('bubbleDismissed') }),
  z.object({ type: z.literal('pushReceived'), payload: z.unknown() }),
  // Boot, app update, or a change of clock (`isClockSet`), time zone or locale.
  z.object({ type: z.literal('systemChanged'), isClockSet: z.boolean().optional() }),
  // A widget was placed or resized, or the launcher requested an update.
  z.object({ type: z.literal('widgetsChanged') }),
  z.object({ type: z.literal('widgetsDeleted'), widgetIds: widgetIdsSchema }),
  z.object({
    type: z.literal('widgetsRestored'),
    oldWidgetIds: widgetIdsSchema,
    newWidgetIds: widgetIdsSchema,
  }),
  z.object({
    type: z.literal('widgetTap'),
    widgetId: z.number().int(),
    command: z.enum(WIDGET_COMMANDS),
  }),
]);
export type BackgroundEvent = z.infer<typeof backgroundEventSchema>;
