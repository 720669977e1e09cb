import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isolateLeftToRight } from '../../i18n/bidi';
import { useBottomClearance } from '../../ui/bottom-layout';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SettingsRow } from '../../ui/SettingsRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { loadLicenses, type PackageLicense } from './licenses';

export function LicensesScreen() {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance();
  const [selectedPackage, setSelectedPackage] = useState<PackageLicense | null>(null);
  const { packages, texts } = loadLicenses();
  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('about.licenses')} subtitle={t('about.licensesHint')} />}
    >
      <FlashList
        data={packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingHorizontal: spacing.xs, paddingBottom }}
        renderItem={({ item }) => (
          <SettingsRow
            label={isolateLeftToRight(item.name)}
            hint={isolateLeftToRight(item.license)}
            onPress={() => setSelectedPackage(item)}
          />
        )}
      />
      {selectedPackage && (
        <Sheet
          title={isolateLeftToRight(selectedPackage.name)}
          onClose={() => setSelectedPackage(null)}
        >
          {selectedPackage.textIndex === null ? (
            <Text variant="small">
              {t('about.licenseWithoutText', { license: selectedPackage.license })}
            </Text>
          ) : (
            <Text variant="small" style={styles.englishText}>
              {texts[selectedPackage.textIndex]}
            </Text>
          )}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  englishText: { writingDirection: 'ltr' },
});
