import { DAY_MS, addSampleProfile, grantSamplePremium } from './sampleActions';

export const BILLING_SAMPLES = {
  expired: options => [
    addSampleProfile(options),
    grantSamplePremium(options.now - 400 * DAY_MS),
  ],
};
