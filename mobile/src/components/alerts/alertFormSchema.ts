import { z } from 'zod';
import {
  ALERT_CONDITIONS,
  NOTIFY_MODES,
  type AlertCondition,
  type AlertDraft,
  type NotifyMode,
} from '../../domain/alerts/priceAlert';
import { deriveCondition } from '../../domain/alerts/target';
import { buildPositiveDecimalFieldSchema } from '../../i18n/decimalFieldSchema';
import type { Localization } from '../../i18n/localization';

export type AlertFormInput = {
  target: string;
  /** The user's choice, which counts only while there is no live price. */
  direction: AlertCondition | null;
  notify: NotifyMode;
};
export type AlertFormOutput = Pick<AlertDraft, 'target' | 'condition' | 'notify'>;

export function buildAlertFormSchema(
  localization: Localization,
  livePrice: number | null,
): z.ZodType<AlertFormOutput, AlertFormInput> {
  const { t } = localization;
  const conditionIssue =
    livePrice === null
      ? { path: ['direction'], message: t('alerts.form.direction.required') }
      : { path: ['target'], message: t('alerts.form.targetEqualsPrice') };
  return z
    .object({
      target: buildPositiveDecimalFieldSchema(localization),
      direction: z.enum(ALERT_CONDITIONS).nullable(),
      notify: z.enum(NOTIFY_MODES),
    })
    .transform(({ target, direction, notify }, context) => {
      const condition = livePrice === null ? direction : deriveCondition(target, livePrice);
      if (condition === null) {
        context.addIssue({ code: 'custom', ...conditionIssue });
        return z.NEVER;
      }
      return { target: target.toFixed(), condition, notify };
    });
}
