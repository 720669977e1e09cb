import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useEngine } from '../../hooks/useEngine';
import { usePreferences, useUpdatePreferences } from '../../hooks/usePreferences';
import { useBottomClearance } from '../../ui/bottom-layout';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { spacing } from '../../ui/tokens';
import { ImageRecognitionOffer } from './ImageRecognitionOffer';
import { RecognitionStatus } from './RecognitionStatus';

/** An empty state, below whatever keeps the text of some files from being searched. */
export function EmptySearch(props: ComponentProps<typeof EmptyState>) {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance();
  const updatePreferences = useUpdatePreferences();
  const isEnabled = usePreferences(({ textRecognitionEnabled }) => textRecognitionEnabled);
  const isUnasked = usePreferences(
    ({ imageRecognitionConsent }) => imageRecognitionConsent === 'unasked',
  );
  const { remainingCount, awaitingConsentCount } = useStore(useEngine().textRecognition.store);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {!isEnabled && (
        <Notice
          message={t('search.recognition.off')}
          action={{
            label: t('search.recognition.turnOn'),
            onPress: () => updatePreferences({ textRecognitionEnabled: true }),
          }}
        />
      )}
      {isEnabled && isUnasked && awaitingConsentCount > 0 && <ImageRecognitionOffer />}
      <EmptyState {...props} />
      {isEnabled && remainingCount > 0 && (
        <Card style={styles.statusCard}>
          <RecognitionStatus />
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.sm, paddingHorizontal: spacing.list },
  statusCard: { padding: spacing.xs },
});
