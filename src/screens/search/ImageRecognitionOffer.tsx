import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpdatePreferences } from '../../hooks/usePreferences';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { layoutStyles } from '../../ui/layout-styles';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

/** Asks once for consent to Android's recogniser. Settings can change the answer. */
export function ImageRecognitionOffer() {
  const { t } = useTranslation();
  const updatePreferences = useUpdatePreferences();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={ScanText} />
        <Text role="heading" variant="subtitle" style={layoutStyles.fill}>
          {t('search.offer.title')}
        </Text>
      </View>
      <Text variant="small" color="secondary">
        {t('search.offer.message')}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('common.notNow')}
          onPress={() => updatePreferences({ imageRecognitionConsent: 'declined' })}
          style={styles.action}
        />
        <Button
          label={t('search.offer.accept')}
          onPress={() => updatePreferences({ imageRecognitionConsent: 'granted' })}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1, minWidth: '40%' },
});
