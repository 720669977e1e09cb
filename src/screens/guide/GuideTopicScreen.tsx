import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { Header } from '../../ui/Header';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SettingsRow } from '../../ui/SettingsRow';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { createThemedStyles } from '../../ui/useTheme';
import { GuideIllustration } from './GuideIllustration';
import { GUIDE_TOPIC_NAMES, GUIDE_TOPICS } from './topics';

export function GuideTopicScreen({ route, navigation }: ScreenProps<'GuideTopic'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { topic } = route.params;
  const { titleKey, sections, tipKey } = GUIDE_TOPICS[topic];
  const nextTopic = GUIDE_TOPIC_NAMES[GUIDE_TOPIC_NAMES.indexOf(topic) + 1];
  return (
    <Screen header={<Header title={t(titleKey)} />} contentStyle={styles.content}>
      <GuideIllustration topic={topic} height={200} radius={radii.hero} />
      {sections.map((section, index) => (
        <View key={section.titleKey} style={styles.section}>
          <View aria-hidden style={styles.number}>
            <Text variant="detail" weight={700} color="accent">
              {formatNumber(index + 1)}
            </Text>
          </View>
          <View style={styles.text}>
            <Text role="heading" variant="subtitle">
              {t(section.titleKey)}
            </Text>
            <Text color="secondary">{t(section.bodyKey)}</Text>
          </View>
        </View>
      ))}
      <Notice icon={Lightbulb} title={t('guide.goodToKnow')} message={t(tipKey)} />
      {nextTopic && (
        <SettingsGroup title={t('guide.nextTopic')}>
          <SettingsRow
            icon={GUIDE_TOPICS[nextTopic].icon}
            label={t(GUIDE_TOPICS[nextTopic].titleKey)}
            onPress={() => navigation.replace('GuideTopic', { topic: nextTopic })}
          />
        </SettingsGroup>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  content: { gap: spacing.gutter },
  section: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.accent.wash,
  },
  text: { flex: 1, gap: spacing.xs, paddingTop: 3 },
}));
