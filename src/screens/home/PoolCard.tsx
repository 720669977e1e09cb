import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccounts } from '../../hooks/useAccounts';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { formatBytes, joinDetails } from '../../i18n/format';
import { computePoolSpace } from '../../services/accounts/space';
import { ROOT_FOLDER_ID } from '../../services/catalog/model';
import { LegendItem } from '../../ui/Legend';
import { HeroCard } from '../../ui/HeroCard';
import { IconTile } from '../../ui/IconTile';
import { layoutStyles } from '../../ui/layout-styles';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';
import { PoolBar } from './PoolBar';

export function PoolCard() {
  const { t } = useTranslation();
  const { heroTint } = useTheme();
  const accounts = useAccounts();
  const fileCount = useCatalogQuery(
    (catalog) => catalog.getFolderStats(ROOT_FOLDER_ID).fileCount,
    [],
  );
  const space = computePoolSpace(accounts);
  const isOnlyUnlimited = space.hasUnlimited && space.totalBytes === 0;
  return (
    <HeroCard role="group" aria-label={t('home.pool')} style={styles.card}>
      <View style={styles.heading}>
        <View style={layoutStyles.fill}>
          <Text role="heading" variant="subtitle" color="onGradient">
            {t('home.pool')}
          </Text>
          <Text variant="detail" color="onGradient">
            {accounts.length === 0
              ? t('home.noAccounts')
              : joinDetails(
                  t('common.accountCount', { count: accounts.length }),
                  t('common.fileCount', { count: fileCount }),
                )}
          </Text>
        </View>
        <IconTile icon={Layers} tone={heroTint} />
      </View>
      <View style={styles.total}>
        <Text variant="figure" color="onGradient">
          {isOnlyUnlimited ? t('common.unlimited') : formatBytes(space.totalBytes)}
        </Text>
        {space.totalBytes > 0 && (
          <Text variant="subtitle" color="onGradient">
            {space.hasUnlimited ? t('home.plusUnlimited') : t('home.total')}
          </Text>
        )}
      </View>
      <PoolBar accounts={accounts} totalBytes={space.totalBytes} />
      {accounts.length > 0 && (
        <View style={styles.legend}>
          <LegendItem
            color={heroTint.color}
            textColor="onGradient"
            label={t('home.used', { sizeBytes: space.usedBytes + space.unlimitedUsedBytes })}
          />
          {!isOnlyUnlimited && (
            <LegendItem
              color={heroTint.wash}
              outlineColor={heroTint.color}
              textColor="onGradient"
              label={t('home.free', { sizeBytes: space.freeBytes })}
            />
          )}
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
