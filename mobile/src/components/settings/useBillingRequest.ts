import { useState } from 'react';
import {
  purchaseAdFree,
  restoreAdFree,
  type BillingOutcome,
} from '../../tasks/billing/billingTasks';
import { useSaveChange } from '../hooks/useSaveChange';

const BILLING_REQUESTS = { purchase: purchaseAdFree, restore: restoreAdFree };
type BillingRequest = keyof typeof BILLING_REQUESTS;

export type BillingResult = { request: BillingRequest; outcome: BillingOutcome };

type BillingRequestSender = {
  pendingRequest: BillingRequest | null;
  sendRequest: (request: BillingRequest) => Promise<void>;
};

/** `onResult` is not called when saving `adFree` fails; that error is shown in a snackbar. */
export function useBillingRequest(onResult: (result: BillingResult) => void): BillingRequestSender {
  const saveChange = useSaveChange();
  const [pendingRequest, setPendingRequest] = useState<BillingRequest | null>(null);

  async function sendRequest(request: BillingRequest): Promise<void> {
    setPendingRequest(request);
    await saveChange(async dispatch => {
      onResult({ request, outcome: await dispatch(BILLING_REQUESTS[request]()) });
    });
    setPendingRequest(null);
  }

  return { pendingRequest, sendRequest };
}
