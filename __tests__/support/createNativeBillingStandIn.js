import { DeviceEventEmitter } from 'react-native';
import { PURCHASES_CHANGED_EVENT } from '../../src/services/BillingService/createStoreBilling';

const APPROVAL_DELAY_MS = 45_000;

/** A stand-in for the Android module that scripts the outcomes of dev/billing.fake.js. */
export function createNativeBillingStandIn({ outcome, purchases = [] } = {}) {
  const addPurchase = productId =>
    purchases.push({
      productId,
      state: 'purchased',
      purchaseToken: 'token',
      needsAcknowledgement: true,
    });
  const throwIfFailing = () => {
    if (outcome === 'failed') {
      throw new Error('Response code 6');
    }
  };
  return {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    acknowledgePurchase: jest.fn(async () => {}),
    getProducts: async () => [
      { productId: 'sub_month', price: 'HK$28', period: 'P1M' },
      { productId: 'sub_year', price: 'HK$198', period: 'P1Y' },
    ],
    getPurchases: async () => {
      throwIfFailing();
      return purchases;
    },
    syncPurchases: jest.fn(async () => {
      if (outcome === 'ok') {
        addPurchase('sub_year');
      }
    }),
    purchaseProduct: jest.fn(async productId => {
      throwIfFailing();
      if (outcome === 'pending') {
        setTimeout(() => {
          addPurchase(productId);
          DeviceEventEmitter.emit(PURCHASES_CHANGED_EVENT);
        }, APPROVAL_DELAY_MS);
      }
      if (outcome !== 'ok') {
        return outcome;
      }
      addPurchase(productId);
      return 'purchased';
    }),
  };
}
