import { create } from 'zustand';
import { navigationRef } from './navigation-ref';
import type { AppRoute } from './routes';

const useRouteStore = create<{ route?: AppRoute }>(() => ({}));

export function publishCurrentRoute(): void {
  useRouteStore.setState({ route: navigationRef.getCurrentRoute() as AppRoute | undefined });
}

/** The focused screen's route, for components outside it. Undefined until navigation is ready. */
export function useCurrentRoute(): AppRoute | undefined {
  return useRouteStore((state) => state.route);
}
