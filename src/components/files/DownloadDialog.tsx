import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { useDownloadStatus } from '../../hooks/useDownloadStatus';
import type { FileItem } from '../../services/catalog/model';
import type { LocalCopies } from '../../services/local-copies/local-copies';
import type { Transfer } from '../../services/transfers/transfer';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { DialogActions } from '../../ui/DialogActions';
import { showDialog } from '../../ui/dialogs';
import { Hint } from '../../ui/Hint';
import { ProgressBar } from '../../ui/ProgressBar';
import { spacing } from '../../ui/tokens';
import { FileName } from './FileName';

/** A fetch that ends sooner shows no dialog. */
const DIALOG_DELAY_MS = 300;

/** Like `fetchLocalUri`, with a dialog that shows the progress and can cancel the download. */
export function fetchWithDialog(localCopies: LocalCopies, file: FileItem): Promise<string> {
  const controller = new AbortController();
  const transferStore = createStore<Transfer | undefined>(() => undefined);
  let closeDialog: (() => void) | undefined;
  const timer = setTimeout(() => {
    void showDialog<undefined>((close) => {
      closeDialog = () => close(undefined);
      const cancelFetch = () => controller.abort();
      return <DownloadDialog file={file} transferStore={transferStore} onCancel={cancelFetch} />;
    });
  }, DIALOG_DELAY_MS);
  return localCopies
    .fetchLocalUri(file.id, { signal: controller.signal, onTransfer: transferStore.setState })
    .finally(() => {
      clearTimeout(timer);
      closeDialog?.();
    });
}

interface DownloadDialogProps {
  file: FileItem;
  transferStore: StoreApi<Transfer | undefined>;
  onCancel: () => void;
}

function DownloadDialog({ file, transferStore, onCancel }: DownloadDialogProps) {
  const { t } = useTranslation();
  const { progress, statusText, mobileDataAction } = useDownloadStatus(
    file,
    useStore(transferStore),
  );
  return (
    <Dialog title={t('files.download.title')} onDismiss={onCancel}>
      <View style={styles.progress}>
        <FileName name={file.name} variant="body" />
        <ProgressBar label={file.name} progress={progress} />
        <Hint text={statusText} />
      </View>
      <DialogActions onCancel={onCancel}>
        {mobileDataAction && <Button {...mobileDataAction} />}
      </DialogActions>
    </Dialog>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.sm } });
