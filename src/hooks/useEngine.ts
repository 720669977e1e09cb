import { createContext, use } from 'react';
import type { Engine } from '../services/engine';

export const EngineContext = createContext<Engine | null>(null);

export function useEngine(): Engine {
  const engine = use(EngineContext);
  if (!engine) throw new Error('useEngine requires an EngineContext provider.');
  return engine;
}
