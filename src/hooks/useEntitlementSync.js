import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { refreshEntitlement } from '../state/billingThunks';
import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';

/** Refreshes the entitlement at launch, on return to the foreground, and when the store reports a change. */
export function useEntitlementSync() {
  const dispatch = useDispatch();
  const { billing } = useServices();
  const isAppActive = useIsAppActive();

  useEffect(
    () => billing.subscribe(() => dispatch(refreshEntitlement())),
    [billing, dispatch],
  );

  useEffect(() => {
    if (isAppActive) {
      dispatch(refreshEntitlement());
    }
  }, [isAppActive, dispatch]);
}
