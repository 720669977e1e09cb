import { useEffect, useState } from 'react';
import { useEngine } from '../../hooks/useEngine';
import { sortFiles } from '../../services/catalog/sorting';
import type { Engine } from '../../services/engine';
import { concatArrays } from '../../utils/arrays';
import type { PreviewParams } from './routes';

type Params = PreviewParams['Preview'];

interface Sequence {
  fileIds: string[];
  index: number;
}

function listSiblingIds(engine: Engine, { fileId, siblings }: Params): string[] {
  const { catalog, photoTimeline, preferences } = engine;
  if (Array.isArray(siblings)) return siblings;
  if (siblings === 'photos') {
    const days = photoTimeline.store.getState().days ?? [];
    return concatArrays(days.map(({ files }) => files.map(({ id }) => id)));
  }
  const file = catalog.getFile(fileId);
  const files = file ? sortFiles(catalog.listFiles(file.folderId), preferences.getState()) : [];
  return files.map(({ id }) => id);
}

function createSequence(engine: Engine, params: Params): Sequence {
  const fileIds = listSiblingIds(engine, params);
  const index = fileIds.indexOf(params.fileId);
  return index < 0 ? { fileIds: [params.fileId], index: 0 } : { fileIds, index };
}

/** If the current file is removed, the next one takes its index. */
function removeFiles(sequence: Sequence, removedIds: Set<string>): Sequence {
  const isKept = (id: string) => !removedIds.has(id);
  const fileIds = sequence.fileIds.filter(isKept);
  if (fileIds.length === sequence.fileIds.length) return sequence;
  const index = sequence.fileIds.slice(0, sequence.index).filter(isKept).length;
  return { fileIds, index: Math.min(index, fileIds.length - 1) };
}

/** The files to swipe through. Their order is fixed when the screen opens; trashed ones drop out. */
export function usePreviewSequence(params: Params) {
  const engine = useEngine();
  const { catalog } = engine;
  const [sequence, setSequence] = useState(() => createSequence(engine, params));
  useEffect(
    () =>
      catalog.changes.subscribe(({ fileIds }) => {
        const removedIds = fileIds.filter((id) => catalog.getFile(id)?.trashedAt !== null);
        if (removedIds.length > 0)
          setSequence((current) => removeFiles(current, new Set(removedIds)));
      }),
    [catalog],
  );
  const setIndex = (index: number) => setSequence(({ fileIds }) => ({ fileIds, index }));
  return { ...sequence, setIndex };
}
