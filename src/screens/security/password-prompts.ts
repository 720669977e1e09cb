import { t } from 'i18next';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { Engine } from '../../services/engine';
import { offerEncryptionMigration } from '../../components/security/offer-migration';
import { showPromptDialog } from '../../ui/dialogs';

interface PasswordPrompt {
  title: string;
  message: string;
  confirmLabel: string;
  /** A rejection shows beside the field and keeps the dialog open. */
  onSubmit: (password: string) => Promise<void>;
}

/** Resolves to false if the user cancels. */
export async function promptForPassword({
  onSubmit,
  ...content
}: PasswordPrompt): Promise<boolean> {
  const password = await showPromptDialog({
    ...content,
    icon: KeyRound,
    label: t('encryption.form.password'),
    fieldProps: { isSecret: true, autoComplete: 'current-password' },
    validate: (text) => (text === '' ? t('errors.passwordEmpty') : onSubmit(text).then(() => null)),
  });
  return password !== null;
}

export async function promptToEnableEncryption(engine: Engine): Promise<void> {
  const isAccepted = await promptForPassword({
    title: t('encryption.turnOnTitle'),
    message: t('encryption.turnOnMessage'),
    confirmLabel: t('encryption.turnOn'),
    onSubmit: (password) => engine.keyring.setEnabled(true, password),
  });
  if (isAccepted) await offerEncryptionMigration(engine);
}

export async function promptToDisableEncryption({ keyring }: Engine): Promise<void> {
  await promptForPassword({
    title: t('encryption.turnOffTitle'),
    message: t('encryption.turnOffMessage'),
    confirmLabel: t('encryption.turnOff'),
    onSubmit: (password) => keyring.setEnabled(false, password),
  });
}
