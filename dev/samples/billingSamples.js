export const BILLING_SAMPLES = {};
