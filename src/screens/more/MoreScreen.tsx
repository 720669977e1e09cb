import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Link from 'lucide-react-native/icons/link';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { Column, Columns } from '../../ui/Columns';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SettingsRow } from '../../ui/SettingsRow';
import { spacing } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';
import { ShortcutTile } from './ShortcutTile';

export function MoreScreen({ navigation }: ScreenProps<'More'>) {
  const { t } = useTranslation();
  const { typeTints } = useTheme();
  const settingsButton = (
    <IconButton
      variant="card"
      icon={Settings}
      label={t('routes.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <Screen header={<Header title={t('routes.more')} actions={settingsButton} />}>
      <View style={styles.shortcuts}>
        <ShortcutTile
          icon={Cloud}
          tintIndex={0}
          label={t('routes.accounts')}
          hint={t('more.accountsHint')}
          onPress={() => navigation.navigate('Accounts')}
        />
        <ShortcutTile
          icon={CloudUpload}
          tintIndex={1}
          label={t('routes.backup')}
          hint={t('more.backupHint')}
          onPress={() => navigation.navigate('Backup')}
        />
        <ShortcutTile
          icon={HeartPulse}
          tintIndex={3}
          label={t('routes.health')}
          hint={t('more.healthHint')}
          onPress={() => navigation.navigate('Health')}
        />
        <ShortcutTile
          icon={Sparkles}
          tintIndex={4}
          label={t('routes.cleanup')}
          hint={t('more.cleanupHint')}
          onPress={() => navigation.navigate('Cleanup')}
        />
      </View>
      <Columns>
        <Column>
          <SettingsGroup title={t('more.yourFiles')}>
            <SettingsRow
              icon={Star}
              tone={typeTints.image}
              label={t('routes.starred')}
              onPress={() => navigation.navigate('Starred')}
            />
            <SettingsRow
              icon={CircleArrowDown}
              tone={typeTints.audio}
              label={t('routes.offlineFiles')}
              onPress={() => navigation.navigate('OfflineFiles')}
            />
            <SettingsRow
              icon={Link}
              label={t('routes.sharedLinks')}
              onPress={() => navigation.navigate('SharedLinks')}
            />
            <SettingsRow
              icon={ChartPie}
              tone={typeTints.video}
              label={t('routes.largestFiles')}
              onPress={() => navigation.navigate('LargestFiles')}
            />
            <SettingsRow
              icon={Copy}
              tone={typeTints.archive}
              label={t('routes.duplicates')}
              onPress={() => navigation.navigate('Duplicates')}
            />
            <SettingsRow
              icon={Trash}
              tone={typeTints.pdf}
              label={t('routes.trash')}
              onPress={() => navigation.navigate('Trash')}
            />
          </SettingsGroup>
        </Column>
        <Column>
          <SettingsGroup title={t('more.thisPhone')}>
            <SettingsRow
              icon={ArrowDownUp}
              label={t('routes.transfers')}
              onPress={() => navigation.navigate('Transfers')}
            />
            <SettingsRow
              icon={CloudDownload}
              label={t('routes.restore')}
              onPress={() => navigation.navigate('Restore')}
            />
          </SettingsGroup>
          <SettingsGroup title={t('more.help')}>
            <SettingsRow
              icon={BookOpen}
              label={t('routes.guide')}
              onPress={() => navigation.navigate('Guide')}
            />
          </SettingsGroup>
        </Column>
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
