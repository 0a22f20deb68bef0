import type { Billing, PurchaseResult } from '../../platform/Billing';
import { updateSettings } from '../../store/core/settingsSlice';
import { saveChange } from '../../store/persistence/saveChange';
import type { AppThunk } from '../../store/types';
import type { FeatureTasks } from '../core/FeatureTasks';

export type BillingOutcome = PurchaseResult | 'restored' | 'nothingToRestore' | 'unreachable';

/** The other outcomes say nothing about ownership, so they leave `adFree` unchanged. */
const OWNERSHIP_BY_OUTCOME: Partial<Record<BillingOutcome, boolean>> = {
  purchased: true,
  restored: true,
  nothingToRestore: false,
};

function getOwnershipOutcome(isOwned: boolean): BillingOutcome {
  return isOwned ? 'restored' : 'nothingToRestore';
}

/**
 * Rejects only when `adFree` cannot be saved. Requests are serialized, because closing the store's
 * dialog resumes the app, and that ownership check must not overtake the purchase.
 */
function runBillingRequest(
  sendRequest: (billing: Billing) => Promise<BillingOutcome>,
): AppThunk<Promise<BillingOutcome>> {
  return (dispatch, _getState, { billing, taskCoordinator }) =>
    taskCoordinator.runExclusive('billing', async () => {
      const outcome = billing && (await sendRequest(billing).catch(() => null));
      if (!outcome) {
        return 'unreachable';
      }
      const adFree = OWNERSHIP_BY_OUTCOME[outcome];
      if (adFree !== undefined) {
        await dispatch(saveChange(updateSettings({ adFree })));
      }
      return outcome;
    });
}

export function purchaseAdFree(): AppThunk<Promise<BillingOutcome>> {
  return runBillingRequest(billing => billing.purchase());
}

export function restoreAdFree(): AppThunk<Promise<BillingOutcome>> {
  return runBillingRequest(billing => billing.restore().then(getOwnershipOutcome));
}

export const billingTasks: FeatureTasks = {
  // Picks up a refund, and a purchase that completed after the process had died.
  handleAppResume: () => async dispatch => {
    await dispatch(runBillingRequest(billing => billing.isOwned().then(getOwnershipOutcome)));
  },
};
