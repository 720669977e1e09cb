import { t } from 'i18next';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Merge from 'lucide-react-native/icons/merge';
import { formatList } from '../../i18n/format';
import { navigationRef } from '../../navigation/navigation-ref';
import type { Engine } from '../../services/engine';
import type { OtherPool } from '../../services/pool-index/pool-selection';
import { Button } from '../../ui/Button';
import { Dialog, type DialogContent } from '../../ui/Dialog';
import { DialogActions } from '../../ui/DialogActions';
import { showConfirmDialog, showDialog } from '../../ui/dialogs';
import { Hint } from '../../ui/Hint';
import { showToast } from '../../ui/toast';
import { promptForPassword } from '../security/password-prompts';
import { AwaitedAccountList } from './AwaitedAccounts';

// Each exported prompt resolves to false if the user leaves its question open.

export function formatAccountNames({ accounts }: Engine, accountIds: string[]): string {
  return formatList(accountIds.flatMap((id) => accounts.getAccount(id)?.label ?? []));
}

export async function promptPoolFound({ catalog, poolIndex }: Engine): Promise<boolean> {
  const { fileCount, totalBytes } = catalog.getTotals();
  const shouldRestore = await showDialog<boolean>((closeDialog) => (
    <Dialog
      icon={CloudCheck}
      tone="success"
      title={t('poolPrompts.found.title')}
      message={t('poolPrompts.found.message', { count: fileCount, sizeBytes: totalBytes })}
      onDismiss={() => closeDialog(false)}
    >
      <AwaitedAccountList />
      <DialogActions cancelLabel={t('common.notNow')} onCancel={() => closeDialog(false)}>
        <Button label={t('common.restore')} onPress={() => closeDialog(true)} />
      </DialogActions>
    </Dialog>
  ));
  if (shouldRestore) navigationRef.navigate('Restore');
  await poolIndex.acknowledgePoolFound();
  return true;
}

interface UnreadablePoolContent extends DialogContent {
  /** True if another account of the pool may hold what this one lacks. */
  suggestsAccount?: boolean;
}

/** Explains why the pool cannot be opened. A device that holds no files may start a new one. */
async function promptUnreadablePool(
  { catalog, poolIndex }: Engine,
  { suggestsAccount, ...content }: UnreadablePoolContent,
): Promise<boolean> {
  const canStartNewPool = !catalog.hasFiles();
  const choice = await showDialog<'addAccount' | 'newPool' | null>((closeDialog) => (
    <Dialog {...content} tone="warning" onDismiss={() => closeDialog(null)}>
      {canStartNewPool && <Hint text={t('poolPrompts.startNewHint')} />}
      <DialogActions
        cancelLabel={suggestsAccount || canStartNewPool ? t('common.notNow') : t('common.close')}
        onCancel={() => closeDialog(null)}
      >
        {suggestsAccount && (
          <Button label={t('common.addAccount')} onPress={() => closeDialog('addAccount')} />
        )}
        {canStartNewPool && (
          <Button
            variant="secondary"
            label={t('poolPrompts.startNew')}
            onPress={() => closeDialog('newPool')}
          />
        )}
      </DialogActions>
    </Dialog>
  ));
  if (choice === 'addAccount') navigationRef.navigate('AddAccount');
  if (choice === 'newPool') await poolIndex.startNewPool();
  return choice === 'newPool';
}

export async function promptPasswordNeeded(engine: Engine): Promise<boolean> {
  const isAccepted = await promptForPassword({
    title: t('poolPrompts.password.title'),
    message: t('poolPrompts.password.message'),
    confirmLabel: t('lock.unlock'),
    onSubmit: async (password) => {
      await engine.keyring.unlock(password);
      await engine.poolIndex.sync();
    },
  });
  if (isAccepted || engine.catalog.hasFiles()) return isAccepted;
  return promptUnreadablePool(engine, {
    icon: KeyRound,
    title: t('poolPrompts.password.forgotTitle'),
    message: t('poolPrompts.password.forgotMessage'),
  });
}

export function promptKeysMissing(engine: Engine): Promise<boolean> {
  return promptUnreadablePool(engine, {
    icon: KeyRound,
    title: t('poolPrompts.keysMissingTitle'),
    message: t('errors.keysMissing'),
    suggestsAccount: true,
  });
}

export function promptUpdateNeeded(engine: Engine): Promise<boolean> {
  return promptUnreadablePool(engine, {
    icon: CircleArrowUp,
    title: t('poolPrompts.updateTitle'),
    message: t('poolPrompts.updateMessage'),
  });
}

/** A pool that is kept separate can still be merged later, from Settings. */
export async function promptOtherPool(engine: Engine, pool: OtherPool): Promise<boolean> {
  const { poolIndex } = engine;
  const shouldMerge = await showConfirmDialog({
    icon: Merge,
    title: t('poolPrompts.other.title'),
    message: t('poolPrompts.other.message', { names: formatAccountNames(engine, pool.accountIds) }),
    confirmLabel: t('poolPrompts.other.merge'),
    cancelLabel: t('poolPrompts.other.keep'),
  });
  if (!shouldMerge) {
    await poolIndex.keepPoolSeparate(pool.poolId);
    return true;
  }
  if (pool.isEncrypted) {
    const isAccepted = await promptForPassword({
      title: t('poolPrompts.password.title'),
      message: t('poolPrompts.other.passwordMessage'),
      confirmLabel: t('poolPrompts.other.merge'),
      onSubmit: (password) => poolIndex.mergePool(pool.poolId, password),
    });
    if (!isAccepted) return false;
  } else {
    await poolIndex.mergePool(pool.poolId);
  }
  showToast(t('poolPrompts.other.merged'));
  return true;
}

export async function promptPlainIndex(engine: Engine, accountIds: string[]): Promise<boolean> {
  const isConfirmed = await showConfirmDialog({
    icon: LockOpen,
    tone: 'warning',
    title: t('poolPrompts.plain.title'),
    message: t('poolPrompts.plain.message', { names: formatAccountNames(engine, accountIds) }),
    confirmLabel: t('poolPrompts.plain.confirm'),
    cancelLabel: t('common.notNow'),
  });
  if (isConfirmed) await engine.poolIndex.mergePlainIndexes();
  return isConfirmed;
}
