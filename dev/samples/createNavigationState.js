import { ROUTES } from '../../src/config/routeNames';

/** Returns a navigation state with the route `screen` above Home, or undefined without one. */
export function createNavigationState(screen, params) {
  return screen
    ? { routes: [{ name: ROUTES.home }, { name: screen, params }] }
    : undefined;
}
