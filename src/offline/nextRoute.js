// An e-mailed link can cold-start the app, so the route that follows its sign-in
// is persisted. Secure storage is used because the route can hold an invitation token.
const NEXT_ROUTE_KEY = 'certame.nextRoute';

/** An undefined `route` deletes the stored one. */
export function saveNextRoute(secureStorage, route) {
  return route
    ? secureStorage.setItem(NEXT_ROUTE_KEY, JSON.stringify(route))
    : secureStorage.removeItem(NEXT_ROUTE_KEY);
}

/** Deletes and returns the stored route, or returns null. */
export async function consumeNextRoute(secureStorage) {
  const storedRoute = await secureStorage.getItem(NEXT_ROUTE_KEY);
  await secureStorage.removeItem(NEXT_ROUTE_KEY);
  return storedRoute ? JSON.parse(storedRoute) : null;
}
