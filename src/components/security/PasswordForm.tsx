import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { translateError } from '../../i18n/errors';
import { isEngineError } from '../../services/common/errors';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/Checkbox';
import { FormField } from '../../ui/FormField';
import { useSheetDiscardGuard } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { createThemedStyles } from '../../ui/useTheme';
import { createPasswordSchema, type PasswordFields } from './password-schema';
import { StrengthMeter } from './StrengthMeter';

const EMPTY_FIELDS = { currentPassword: '', password: '', confirmation: '', isAcknowledged: false };

interface PasswordFormProps {
  /** Also asks for the current password. */
  isChange?: boolean;
  submitLabel: string;
  onSubmit: (fields: PasswordFields) => Promise<void>;
}

export function PasswordForm({ isChange = false, submitLabel, onSubmit }: PasswordFormProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, formState, handleSubmit, setError, setFocus } = useForm<PasswordFields>({
    defaultValues: EMPTY_FIELDS,
    resolver: zodResolver(createPasswordSchema(isChange)),
  });
  const password = useWatch({ control, name: 'password' });
  useSheetDiscardGuard(formState.isDirty);

  const [submitForm, isSubmitting] = useAsyncAction(async () => {
    try {
      await handleSubmit(onSubmit)();
    } catch (error) {
      if (!isEngineError(error, 'passwordWrong')) throw error;
      setError('currentPassword', { message: translateError(error) }, { shouldFocus: true });
    }
  });

  return (
    <View style={styles.form}>
      {isChange && (
        <FormField
          control={control}
          name="currentPassword"
          label={t('encryption.form.currentPassword')}
          isSecret
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <View style={styles.group}>
        <FormField
          control={control}
          name="password"
          label={isChange ? t('encryption.form.newPassword') : t('encryption.form.password')}
          isSecret
          autoComplete="new-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('confirmation')}
        />
        <StrengthMeter password={password} />
      </View>
      <FormField
        control={control}
        name="confirmation"
        label={t('encryption.form.confirmation')}
        isSecret
        autoComplete="new-password"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="isAcknowledged"
        render={({ field, fieldState }) => (
          <View style={styles.group}>
            <View style={styles.acknowledgement}>
              <Checkbox
                label={t('encryption.form.acknowledgement')}
                value={field.value}
                onChange={field.onChange}
              />
            </View>
            {fieldState.error && (
              <Text role="alert" variant="detail" color="danger">
                {fieldState.error.message}
              </Text>
            )}
          </View>
        )}
      />
      <Button label={submitLabel} isPending={isSubmitting} onPress={submitForm} />
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  form: { gap: spacing.lg, paddingTop: spacing.sm },
  group: { gap: spacing.sm },
  acknowledgement: {
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.row,
    backgroundColor: tones.warning.wash,
  },
}));
