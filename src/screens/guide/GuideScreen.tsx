import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { Hint } from '../../ui/Hint';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { GuideIllustration } from './GuideIllustration';
import { GUIDE_TOPIC_NAMES, GUIDE_TOPICS } from './topics';

export function GuideScreen({ navigation }: ScreenProps<'Guide'>) {
  const { t } = useTranslation();
  const flexBasis = useIsNarrow() ? '100%' : '40%';
  return (
    <Screen header={<Header title={t('routes.guide')} subtitle={t('guide.subtitle')} />}>
      <View style={styles.grid}>
        {GUIDE_TOPIC_NAMES.map((topic) => (
          <Card
            key={topic}
            onPress={() => navigation.navigate('GuideTopic', { topic })}
            style={[styles.card, { flexBasis }]}
          >
            <GuideIllustration topic={topic} height={112} radius={14} />
            <View style={styles.text}>
              <Text weight={600}>{t(GUIDE_TOPICS[topic].titleKey)}</Text>
              <Hint text={t(GUIDE_TOPICS[topic].summaryKey)} />
            </View>
          </Card>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, padding: 6 },
  text: { gap: 2, padding: 10 },
});
