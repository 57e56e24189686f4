import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { limitDuration } from './limitDuration';

/**
 * Runs one billing thunk at a time. `outcome` is its result, or 'failed' after
 * the timeout; the thunk carries on, so a late success still unlocks.
 */
export function useBillingRequest() {
  const dispatch = useDispatch();
  const [outcome, setOutcome] = useState(null);
  // A double tap arrives before the buttons have been disabled.
  const isBusyRef = useRef(false);

  const runRequest = async thunk => {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setOutcome('busy');
    setOutcome(await limitDuration(dispatch(thunk), 'failed'));
    isBusyRef.current = false;
  };

  return { outcome, isBusy: outcome === 'busy', runRequest };
}
