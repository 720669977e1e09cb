import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { Header } from '../../ui/Header';
import { layoutStyles } from '../../ui/layout-styles';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SettingsRow } from '../../ui/SettingsRow';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { createThemedStyles } from '../../ui/useTheme';
import { GuideIllustration } from './GuideIllustration';
import { GUIDE_TOPIC_NAMES, GUIDE_TOPICS } from './topics';

const NUMBER_SIZE = 28;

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
          <View style={styles.heading}>
            <View aria-hidden style={styles.number}>
              <Text variant="detail" weight={700} color="accent" maxFontSizeMultiplier={1.4}>
                {formatNumber(index + 1)}
              </Text>
            </View>
            <Text role="heading" variant="subtitle" style={layoutStyles.fill}>
              {t(section.titleKey)}
            </Text>
          </View>
          <Text color="secondary" style={styles.body}>
            {t(section.bodyKey)}
          </Text>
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
  section: { gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: {
    minWidth: NUMBER_SIZE,
    minHeight: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.accent.wash,
  },
  body: { marginStart: NUMBER_SIZE + spacing.md },
}));
