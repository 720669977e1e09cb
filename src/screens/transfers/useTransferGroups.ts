import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useEngine } from '../../hooks/useEngine';

const GROUP_STATES = ['running', 'failed', 'paused', 'queued', 'done'] as const;

export type GroupState = (typeof GROUP_STATES)[number];

interface TransferGroup {
  state: GroupState;
  ids: string[];
  totalCount: number;
}

/** The non-empty groups of the queue, each with the ids of its first `limit` transfers. */
export function useTransferGroups(limit: number): TransferGroup[] {
  const { list } = useEngine().transfers;
  const { revision, ...counts } = useStore(
    list.summaryStore,
    useShallow((summary) => ({ ...summary.counts, revision: summary.revision })),
  );
  return GROUP_STATES.map((state) => {
    if (state !== 'done')
      return { state, ids: list.listIds(state, limit), totalCount: counts[state] };
    // Finished transfers outlast the batch that the summary counts.
    const ids = list.listIds(state).reverse();
    return { state, ids: ids.slice(0, limit), totalCount: ids.length };
  }).filter(({ ids }) => ids.length > 0);
}
