import { createConnectivityService } from '../../src/services/ConnectivityService/createConnectivityService';
import { createFakeBilling } from '../billing.fake';

const OFFLINE_CONNECTIVITY = {
  isOnline: async () => false,
  subscribe: () => () => {},
};

/** Returns the `billing` and `connectivity` services for a scripted `outcome` of the fake store. */
export function createBillingStandIns({ outcome, isOwned }) {
  return {
    billing: createFakeBilling({ outcome, isOwned }),
    connectivity:
      outcome === 'offline'
        ? OFFLINE_CONNECTIVITY
        : createConnectivityService(),
  };
}
