import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useEngine } from '../../hooks/useEngine';
import { selectRemovableCopies } from '../../services/cleanup/cleanup';

/** The local copies found so far that pass the user's age filter. */
export function useLocalCopies() {
  const { cleanup, ports } = useEngine();
  const { copies, progress } = useStore(cleanup.store);
  const minAgeDays = useStore(cleanup.settings, (settings) => settings.minAgeDays);
  const removableCopies = useMemo(
    () => selectRemovableCopies(copies, minAgeDays, ports.clock.getTime()),
    [copies, minAgeDays, ports],
  );
  return { copies: removableCopies, progress, minAgeDays };
}
