import { useEffect } from 'react';
import { useStore } from 'zustand';
import { dismissPrompt, useDismissedPrompts } from '../../components/restore/dismissed-prompts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useCurrentRoute } from '../../navigation/useCurrentRoute';
import type { Engine } from '../../services/engine';
import type { PoolIndexState } from '../../services/pool-index/pool-index';
import {
  promptKeysMissing,
  promptOtherPool,
  promptPasswordNeeded,
  promptPlainIndex,
  promptPoolFound,
  promptUpdateNeeded,
} from './pool-dialogs';

interface Prompt {
  key: string;
  show(engine: Engine): Promise<boolean>;
}

const STATUS_PROMPTS: Partial<Record<PoolIndexState['status'], Prompt['show']>> = {
  passwordNeeded: promptPasswordNeeded,
  keysMissing: promptKeysMissing,
  updateNeeded: promptUpdateNeeded,
};

/** In the order in which they are asked. */
function listPrompts(state: PoolIndexState): Prompt[] {
  const { status, isPoolFound, otherPools, plainIndexAccountIds } = state;
  const statusPrompt = STATUS_PROMPTS[status];
  if (status !== 'ready') return statusPrompt ? [{ key: status, show: statusPrompt }] : [];

  const prompts: Prompt[] = isPoolFound ? [{ key: 'poolFound', show: promptPoolFound }] : [];
  for (const pool of otherPools.filter(({ isIgnored }) => !isIgnored)) {
    prompts.push({ key: pool.poolId, show: (engine) => promptOtherPool(engine, pool) });
  }
  if (plainIndexAccountIds.length > 0) {
    prompts.push({
      key: 'plainIndex',
      show: (engine) => promptPlainIndex(engine, plainIndexAccountIds),
    });
  }
  return prompts;
}

/** Asks the questions that the pool index raises, one at a time, over any screen. */
export function PoolPrompts() {
  const engine = useEngine();
  const state = useStore(engine.poolIndex.store);
  const dismissedKeys = useDismissedPrompts(({ keys }) => keys);
  const isLocked = useIsLocked();
  const routeName = useCurrentRoute()?.name;
  const [showPrompt, isShowing] = useAsyncAction(async ({ key, show }: Prompt) => {
    let isAnswered = false;
    try {
      isAnswered = await show(engine);
    } finally {
      if (!isAnswered) dismissPrompt(key);
    }
  });

  // Add account closes itself once the index has been read, and the totals are complete only then.
  const canShow = !isShowing && !isLocked && routeName !== undefined && routeName !== 'AddAccount';
  const nextPrompt = listPrompts(state).find(({ key }) => !dismissedKeys.includes(key));
  useEffect(() => {
    if (canShow && nextPrompt) void showPrompt(nextPrompt);
  });
  return null;
}
