import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../../../hooks/useServices';
import { limitDuration } from './limitDuration';

/** Loads the plans, again when the network returns. `status` is 'loading', 'ready', 'failed' or 'offline'. */
export function usePlans() {
  const { billing, connectivity } = useServices();
  const [state, setState] = useState({ status: 'loading', plans: [] });

  const loadPlans = useCallback(async () => {
    setState({ status: 'loading', plans: [] });
    if (!(await connectivity.isOnline())) {
      setState({ status: 'offline', plans: [] });
      return;
    }
    const plans = await limitDuration(
      billing.getPlans().catch(() => []),
      [],
    );
    setState({ status: plans.length > 0 ? 'ready' : 'failed', plans });
  }, [billing, connectivity]);

  useEffect(() => {
    loadPlans();
  }, [loadPlans]);

  useEffect(() => {
    if (state.status === 'offline') {
      return connectivity.subscribe(isOnline => isOnline && loadPlans());
    }
  }, [state.status, connectivity, loadPlans]);

  return { ...state, loadPlans };
}
