import { clearEntitlement, setEntitlement } from './entitlementSlice';

function storeAnswer(entitlement) {
  return (dispatch, _getState, { getTime }) =>
    dispatch(
      entitlement === 'none'
        ? clearEntitlement(getTime())
        : setEntitlement(entitlement),
    );
}

/** Updates the cache from the store, when online. An error keeps the cache. */
export function refreshEntitlement() {
  return async (dispatch, getState, { billing, connectivity }) => {
    const cached = getState().entitlement;
    if (await connectivity.isOnline()) {
      const answer = await billing.getEntitlement().catch(() => null);
      // A purchase that finished meanwhile is newer than a "none".
      const isOutdated = answer === 'none' && getState().entitlement !== cached;
      if (answer && !isOutdated) {
        dispatch(storeAnswer(answer));
      }
    }
  };
}

/** Resolves 'ok', 'cancelled', 'pending', 'failed' or 'offline'. */
export function purchasePlan(productId) {
  return async (dispatch, _getState, { billing, connectivity }) => {
    if (!(await connectivity.isOnline())) {
      return 'offline';
    }
    const { status, entitlement } = await billing.purchase(productId);
    if (status === 'ok') {
      dispatch(setEntitlement(entitlement));
    }
    return status;
  };
}

/** Resolves 'ok', 'none', 'failed' or 'offline'. */
export function restorePurchases() {
  return async (dispatch, _getState, { billing, connectivity }) => {
    if (!(await connectivity.isOnline())) {
      return 'offline';
    }
    const answer = await billing.restore().catch(() => null);
    if (!answer) {
      return 'failed';
    }
    dispatch(storeAnswer(answer));
    return answer === 'none' ? 'none' : 'ok';
  };
}
