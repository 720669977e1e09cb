import KeyRound from 'lucide-react-native/icons/key-round';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { PasswordFields } from '../../components/security/password-schema';
import { PasswordForm } from '../../components/security/PasswordForm';
import { useEngine } from '../../hooks/useEngine';
import { IconTile } from '../../ui/IconTile';
import { Sheet, type SheetHandle } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { keyring } = useEngine();
  const sheetRef = useRef<SheetHandle>(null);

  async function changePassword({ currentPassword, password }: PasswordFields) {
    await keyring.changePassword(currentPassword, password);
    sheetRef.current?.close();
    showToast(t('encryption.passwordChanged'));
  }

  return (
    <Sheet
      ref={sheetRef}
      title={t('encryption.changePassword')}
      leading={<IconTile icon={KeyRound} />}
      onClose={onClose}
    >
      <Text variant="small" color="secondary">
        {t('encryption.form.changeMessage')}
      </Text>
      <PasswordForm
        isChange
        submitLabel={t('encryption.form.savePassword')}
        onSubmit={changePassword}
      />
    </Sheet>
  );
}
