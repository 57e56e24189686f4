export function createBillingServices() {
  return {};
}
