import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useCatalogRevision } from '../../hooks/useCatalogRevision';
import { useEngine } from '../../hooks/useEngine';
import type { PhotoDay } from '../../services/photos/photo-timeline';

/** Null while the timeline is first built. */
export function usePhotoDays(): PhotoDay[] | null {
  const { photoTimeline, ports } = useEngine();
  const revision = useCatalogRevision();
  useEffect(() => {
    photoTimeline.refresh().catch(ports.reportCrash);
  }, [photoTimeline, ports, revision]);
  return useStore(photoTimeline.store, ({ days }) => days);
}
