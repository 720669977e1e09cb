import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';

/** Asks whether to discard unsaved input. */
export function DiscardDialog({ onResult }: { onResult: (shouldDiscard: boolean) => void }) {
  const { t } = useTranslation();
  const keepInput = () => onResult(false);
  return (
    <Dialog
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      onDismiss={keepInput}
    >
      <DialogActions cancelLabel={t('common.keepEditing')} onCancel={keepInput}>
        <Button variant="danger" label={t('common.discard')} onPress={() => onResult(true)} />
      </DialogActions>
    </Dialog>
  );
}
