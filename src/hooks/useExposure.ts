import type { Engine } from '../services/engine';
import type { Exposure } from '../services/health/redundancy-monitor';
import { useAsyncQuery } from './useAsyncQuery';

const queryExposure = ({ redundancy }: Engine) => redundancy.computeExposure();

/** By account id, the files that exist only there. Undefined while loading. */
export function useExposure(): Map<string, Exposure> | undefined {
  return useAsyncQuery(queryExposure);
}
