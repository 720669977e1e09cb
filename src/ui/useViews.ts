import { createContext, use } from 'react';
import type { Views } from '../ports/views';

export const ViewsContext = createContext<Views | null>(null);

export function useViews(): Views {
  const views = use(ViewsContext);
  if (!views) throw new Error('useViews requires a ViewsContext provider.');
  return views;
}
