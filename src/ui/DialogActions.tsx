import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { spacing } from './tokens';

interface DialogActionsProps {
  cancelLabel?: string;
  onCancel: () => void;
  children: ReactNode;
}

/** A dialog's buttons, stacked so that long labels fit, followed by Cancel. */
export function DialogActions({ cancelLabel, onCancel, children }: DialogActionsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      {children}
      <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
