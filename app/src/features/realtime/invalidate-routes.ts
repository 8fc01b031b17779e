import type { Route } from '@boat-logging/core/api/route';
import type { QueryClient } from '@tanstack/react-query';

/** Resolves once the mounted queries of `routes` have been fetched again. */
export async function invalidateRoutes(queryClient: QueryClient, routes: Route[]): Promise<void> {
  await Promise.all(routes.map(({ url }) => queryClient.invalidateQueries({ queryKey: [url] })));
}
