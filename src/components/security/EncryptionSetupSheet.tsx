import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../hooks/useEngine';
import { IconTile } from '../../ui/IconTile';
import { Sheet, type SheetHandle } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { offerEncryptionMigration } from './offer-migration';
import type { PasswordFields } from './password-schema';
import { PasswordForm } from './PasswordForm';

/** For a pool whose keyring status is `none`. */
export function EncryptionSetupSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const engine = useEngine();
  const sheetRef = useRef<SheetHandle>(null);

  async function setUpEncryption({ password }: PasswordFields) {
    await engine.keyring.setUp(password);
    sheetRef.current?.close();
    await offerEncryptionMigration(engine);
  }

  return (
    <Sheet
      ref={sheetRef}
      title={t('encryption.setUp')}
      leading={<IconTile icon={ShieldCheck} />}
      onClose={onClose}
    >
      <Text variant="small" color="secondary">
        {t('encryption.form.setUpMessage')}
      </Text>
      <PasswordForm submitLabel={t('encryption.turnOn')} onSubmit={setUpEncryption} />
    </Sheet>
  );
}
