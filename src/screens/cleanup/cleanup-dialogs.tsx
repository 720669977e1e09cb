import { t } from 'i18next';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FileItem } from '../../services/catalog/model';
import { computeReadBackBytes, type TaskOptions } from '../../services/cleanup/verify-file';
import type { Core } from '../../services/core';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { DialogActions } from '../../ui/DialogActions';
import { showDialog } from '../../ui/dialogs';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';

interface DialogText {
  title: string;
  message?: string;
  /** False entries are left out. */
  warnings?: (string | false)[];
}

function renderWarnings(warnings: DialogText['warnings'] = []) {
  return warnings.map(
    (warning) => warning && <Notice key={warning} tone="warning" message={warning} />,
  );
}

/** False unless verifying `files` would download them over mobile data. */
export async function createMobileDataWarning(
  core: Core,
  files: FileItem[],
): Promise<string | false> {
  if (core.ports.device.getState().network !== 'cellular') return false;
  const sizeBytes = await computeReadBackBytes(core, files);
  return sizeBytes > 0 && t('cleanup.mobileData', { sizeBytes });
}

export function confirmCleanup({
  warnings,
  confirmLabel,
  ...text
}: DialogText & { confirmLabel: string }): Promise<boolean> {
  return showDialog<boolean>((closeDialog) => (
    <Dialog {...text} icon={Trash} tone="danger" onDismiss={() => closeDialog(false)}>
      {renderWarnings(warnings)}
      <DialogActions onCancel={() => closeDialog(false)}>
        <Button variant="danger" label={confirmLabel} onPress={() => closeDialog(true)} />
      </DialogActions>
    </Dialog>
  ));
}

/** If `removedCount` is 0, the title and message give way to a statement that nothing was removed. */
export function showCleanupResult({
  warnings,
  removedCount,
  ...text
}: DialogText & { removedCount: number }): Promise<null> {
  const content =
    removedCount > 0
      ? ({ ...text, icon: Sparkles, tone: 'success' } as const)
      : { title: t('cleanup.nothingRemoved'), icon: ShieldCheck };
  return showDialog<null>((closeDialog) => (
    <Dialog {...content} onDismiss={() => closeDialog(null)}>
      {renderWarnings(warnings)}
      <Button label={t('common.done')} onPress={() => closeDialog(null)} />
    </Dialog>
  ));
}

function ProgressDialog({ store, onStop }: { store: StoreApi<number | null>; onStop: () => void }) {
  const title = t('cleanup.checkingTitle');
  return (
    <Dialog
      icon={ShieldCheck}
      title={title}
      message={t('cleanup.checkingMessage')}
      onDismiss={onStop}
    >
      <ProgressBar label={title} progress={useStore(store)} />
      <Button variant="outline" label={t('common.stop')} onPress={onStop} />
    </Dialog>
  );
}

/** Shows the progress of `task` in a dialog whose Stop button aborts it. */
export function runWithProgress<T>(task: (options: TaskOptions) => Promise<T>): Promise<T> {
  const controller = new AbortController();
  const store = createStore<number | null>(() => null);
  const result = task({ signal: controller.signal, onProgress: store.setState });
  void showDialog<unknown>((closeDialog) => {
    result.then(closeDialog, closeDialog);
    return <ProgressDialog store={store} onStop={() => controller.abort()} />;
  });
  return result;
}
