import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { findFilesBelowCopies, raiseRequiredCopies } from '../services/health/required-copies';
import { showConfirmDialog } from '../ui/dialogs';
import { showToast } from '../ui/toast';
import { useAsyncAction } from './useAsyncAction';
import { useEngine } from './useEngine';

/** Returns a function that offers to bring existing files up to the `copies` setting. */
export function useCopiesUpgradeOffer(): () => Promise<void> {
  const { t } = useTranslation();
  const engine = useEngine();
  const getCopies = () => engine.settings.store.getState().copies;

  async function offerUpgrade(): Promise<void> {
    const copies = getCopies();
    const { files, sizeBytes } = await findFilesBelowCopies(engine, copies);
    // The scan of a large pool leaves time for another tap on the stepper.
    if (copies !== getCopies()) return offerUpgrade();
    if (files.length === 0) return;
    const isConfirmed = await showConfirmDialog({
      icon: Layers,
      title: t('health.upgrade.title', { count: copies }),
      message: t('health.upgrade.message', { count: files.length, sizeBytes }),
      confirmLabel: t('health.upgrade.confirm'),
      cancelLabel: t('health.upgrade.decline'),
    });
    if (!isConfirmed) return;
    await raiseRequiredCopies(engine, files, copies);
    showToast(t('health.exposure.started'));
  }

  const [runOffer] = useAsyncAction(offerUpgrade);
  return runOffer;
}
