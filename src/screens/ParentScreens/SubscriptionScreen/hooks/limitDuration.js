import { BILLING_TIMEOUT_MS } from '../../../../config/subscription';

/** Resolves like `promise`, or with `timeoutValue` after the billing timeout. `promise` carries on. */
export function limitDuration(promise, timeoutValue) {
  let timeoutId;
  const timeout = new Promise(resolve => {
    timeoutId = setTimeout(resolve, BILLING_TIMEOUT_MS, timeoutValue);
  });
  return Promise.race([promise, timeout]).finally(() =>
    clearTimeout(timeoutId),
  );
}
