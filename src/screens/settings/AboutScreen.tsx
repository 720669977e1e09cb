import EyeOff from 'lucide-react-native/icons/eye-off';
import Scale from 'lucide-react-native/icons/scale';
import ServerOff from 'lucide-react-native/icons/server-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEngine } from '../../hooks/useEngine';
import type { ScreenProps } from '../../navigation/routes';
import { Badge } from '../../ui/Badge';
import { Header } from '../../ui/Header';
import { Logo } from '../../ui/Logo';
import { Screen } from '../../ui/Screen';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SettingsRow } from '../../ui/SettingsRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  const { appVersion } = useEngine().ports.system;
  return (
    <Screen header={<Header title={t('routes.about')} />}>
      <View style={styles.identity}>
        <Logo size={96} />
        <View>
          <Text variant="page" isCentered>
            {t('common.appName')}
          </Text>
          <Text color="secondary" isCentered>
            {t('common.tagline')}
          </Text>
        </View>
        <Badge tone="accent" label={t('about.version', { version: appVersion })} />
      </View>
      <SettingsGroup title={t('about.privacy')}>
        <SettingsRow icon={ServerOff} label={t('about.noServer')} hint={t('about.noServerHint')} />
        <SettingsRow
          icon={EyeOff}
          label={t('about.crashReports')}
          hint={t('about.crashReportsHint')}
        />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          icon={Scale}
          label={t('about.licenses')}
          hint={t('about.licensesHint')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </SettingsGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
});
