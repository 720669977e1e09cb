import { t } from 'i18next';
import Eraser from 'lucide-react-native/icons/eraser';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Signal from 'lucide-react-native/icons/signal';
import { useAccounts } from '../../hooks/useAccounts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import type { Engine } from '../../services/engine';
import { deleteOrphans, findOrphans } from '../../services/health/orphans';
import { showConfirmDialog, showMessageDialog } from '../../ui/dialogs';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SettingsRow } from '../../ui/SettingsRow';
import { showToast } from '../../ui/toast';
import { sumSizes } from '../../utils/bytes';

function confirmCellularCheck(sizeBytes: number): Promise<boolean> {
  return showConfirmDialog({
    icon: Signal,
    title: t('transfers.mobileData.title'),
    message: t('transfers.mobileData.message', { sizeBytes }),
    confirmLabel: t('transfers.mobileData.confirm'),
  });
}

async function runDeepCheck({ healthCheck, ports }: Engine, sizeBytes: number): Promise<void> {
  const isCellular = ports.device.getState().network === 'cellular';
  if (isCellular && !(await confirmCellularCheck(sizeBytes))) return;
  await healthCheck.runCheck({ depth: 'deep', allowsCellular: isCellular });
}

async function sweepOrphans(engine: Engine): Promise<void> {
  const { orphans, withheldCount } = await findOrphans(engine);
  if (orphans.length === 0) {
    return showMessageDialog({
      icon: Eraser,
      title: t('health.orphans.noneTitle'),
      message:
        withheldCount > 0
          ? t('health.orphans.withheld', { count: withheldCount })
          : t('health.orphans.noneMessage'),
    });
  }
  const isConfirmed = await showConfirmDialog({
    icon: Eraser,
    title: t('health.orphans.title', { count: orphans.length }),
    message: t('health.orphans.message', { sizeBytes: sumSizes(orphans) }),
    confirmLabel: t('common.remove'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  showToast(t('health.orphans.removed', { sizeBytes: await deleteOrphans(engine, orphans) }));
}

export function HealthTools({ disabled }: { disabled: boolean }) {
  const engine = useEngine();
  const storedBytes = useAccounts()
    .filter(({ isSignedIn }) => isSignedIn)
    .reduce((sum, account) => sum + account.storedBytes, 0);
  const [startDeepCheck, isChecking] = useAsyncAction(() => runDeepCheck(engine, storedBytes));
  const [startSweep, isSweeping] = useAsyncAction(() => sweepOrphans(engine));
  return (
    <SettingsGroup title={t('health.tools.title')} hint={t('health.tools.hint')}>
      <SettingsRow
        icon={ScanSearch}
        label={t('health.tools.deep')}
        hint={t('health.tools.deepHint', { sizeBytes: storedBytes })}
        disabled={disabled}
        isPending={isChecking}
        onPress={startDeepCheck}
      />
      <SettingsRow
        icon={Eraser}
        label={t('health.orphans.label')}
        hint={t('health.orphans.hint')}
        disabled={disabled}
        isPending={isSweeping}
        onPress={startSweep}
      />
    </SettingsGroup>
  );
}
