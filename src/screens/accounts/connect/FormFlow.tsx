import { zodResolver } from '@hookform/resolvers/zod';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { useForm, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateErrorInfo } from '../../../i18n/errors';
import type { FormSignIn } from '../../../services/accounts/account-forms';
import type { ErrorCode } from '../../../services/common/errors';
import { Button } from '../../../ui/Button';
import { showConfirmDialog } from '../../../ui/dialogs';
import { FormField } from '../../../ui/FormField';
import { ConnectLayout } from './ConnectLayout';
import { NEW_ACCOUNT_FIELDS, S3_FORM, WEBDAV_FORM, type FormValues } from './form-definitions';
import { useConnectAccount, type ConnectTarget } from './useConnectAccount';

function translateFieldError(error: FieldError | undefined): string | undefined {
  return error && translateErrorInfo({ code: error.message as ErrorCode, params: {} });
}

/** The S3 or WebDAV form. */
export function FormFlow({ target }: { target: ConnectTarget }) {
  const { t } = useTranslation();
  const { schema, getDefaults, loginFields } = target.type === 's3' ? S3_FORM : WEBDAV_FORM;
  const fields = target.reconnectAccount ? loginFields : [...loginFields, ...NEW_ACCOUNT_FIELDS];
  const { control, formState, handleSubmit, setFocus } = useForm<FormValues, unknown, FormSignIn>({
    resolver: zodResolver(schema),
    defaultValues: getDefaults(target.reconnectAccount?.identity),
  });
  const connector = useConnectAccount(target, { hasUnsavedInput: formState.isDirty });
  const [allowedHttpUrl, setAllowedHttpUrl] = useState<string | null>(null);

  const submitForm = handleSubmit(async ({ serverUrl, ...signIn }) => {
    if (serverUrl.startsWith('http:') && serverUrl !== allowedHttpUrl) {
      const isAllowed = await showConfirmDialog({
        icon: LockOpen,
        title: t('connect.form.httpTitle'),
        message: t('connect.form.httpMessage', { address: new URL(serverUrl).host }),
        confirmLabel: t('connect.form.httpConfirm'),
        isDestructive: true,
      });
      if (!isAllowed) return;
      setAllowedHttpUrl(serverUrl);
    }
    await connector.connectAccount(signIn);
  });

  const submitButton = (
    <Button label={t('connect.submit')} disabled={formState.isSubmitting} onPress={submitForm} />
  );
  return (
    <ConnectLayout connector={connector} footer={submitButton}>
      {fields.map(({ name, labelKey, hintKey, suffixKey, inputProps }, index) => {
        const nextField = fields[index + 1];
        return (
          <FormField
            key={name}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            {...inputProps}
            control={control}
            name={name}
            label={t(labelKey)}
            hint={hintKey && t(hintKey)}
            suffix={suffixKey && t(suffixKey)}
            error={translateFieldError(formState.errors[name])}
            enterKeyHint={nextField ? 'next' : 'done'}
            submitBehavior="submit"
            onSubmitEditing={() => (nextField ? setFocus(nextField.name) : submitForm())}
          />
        );
      })}
    </ConnectLayout>
  );
}
