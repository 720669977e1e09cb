import { useTranslation } from 'react-i18next';
import { showConflictDialog } from '../components/files/item-dialogs';
import type { PickedFile } from '../ports/sharing';
import { EngineError } from '../services/common/errors';
import {
  deletePickedCopies,
  enqueueSources,
  importDirectoryTree,
} from '../services/uploads/upload-batch';
import { showToast } from '../ui/toast';
import { useEngine } from './useEngine';
import { useShowError } from './useShowError';

function throwSourceError(): never {
  throw new EngineError('sourceUnreadable');
}

/** Queues uploads, and asks about name conflicts first. A failure becomes a toast. */
export function useUpload() {
  const { t } = useTranslation();
  const engine = useEngine();
  const showError = useShowError();
  const { pickers } = engine.ports;

  /** Resolves to false if nothing was queued. The caller then still owns the picked copies. */
  function uploadFiles(files: PickedFile[], folderId: string): Promise<boolean> {
    const sources = files.map((file) => ({ ...file, folderId }));
    return enqueueSources(engine, sources, showConflictDialog).catch((error: unknown) => {
      showError(error);
      return false;
    });
  }

  async function uploadPickedFiles(folderId: string) {
    const files = await pickers.pickFiles({ multiple: true }).catch(throwSourceError);
    if (files.length === 0) return;
    if (!(await uploadFiles(files, folderId))) await deletePickedCopies(engine, files);
  }

  async function uploadPickedDirectory(folderId: string) {
    const directory = await pickers.pickDirectory();
    if (!directory) return;
    const sources = await importDirectoryTree(engine, directory, folderId);
    if (sources.length > 0) await enqueueSources(engine, sources, showConflictDialog);
    else showToast(t('files.upload.emptyDirectory', { name: directory.name }), { tone: 'accent' });
  }

  return {
    uploadFiles,
    pickAndUploadFiles: (folderId: string) => uploadPickedFiles(folderId).catch(showError),
    pickAndUploadDirectory: (folderId: string) => uploadPickedDirectory(folderId).catch(showError),
  };
}
