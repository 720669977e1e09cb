import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useBackHandler } from '../ui/useBackHandler';
import { toggleMember } from '../utils/sets';

export interface Selection {
  isActive: boolean;
  selectedIds: ReadonlySet<string>;
  startSelection: () => void;
  /** Starts the selection if necessary. */
  toggleItem: (id: string) => void;
  /** Replaces the selected ids. */
  selectItems: (ids: Iterable<string>) => void;
  endSelection: () => void;
}

const NO_IDS: ReadonlySet<string> = new Set();

/** The multi-select state of a screen. Android's back button ends it. */
export function useSelection(): Selection {
  const isFocused = useIsFocused();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selection = useMemo<Selection>(
    () => ({
      isActive: selectedIds !== null,
      selectedIds: selectedIds ?? NO_IDS,
      startSelection: () => setSelectedIds(NO_IDS),
      toggleItem: (id) => setSelectedIds((ids) => toggleMember(ids ?? NO_IDS, id)),
      selectItems: (ids) => setSelectedIds(new Set(ids)),
      endSelection: () => setSelectedIds(null),
    }),
    [selectedIds],
  );
  useBackHandler(selection.endSelection, selection.isActive && isFocused);
  return selection;
}
