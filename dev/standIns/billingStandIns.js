export function createBillingStandIns() {
  return {};
}
