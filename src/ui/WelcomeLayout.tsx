import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from './BackButton';
import { Entrance } from './Entrance';
import { layoutStyles } from './layout-styles';
import { StepDots, type Step } from './StepDots';
import { Text } from './Text';
import { radii, spacing } from './tokens';
import { useIsNarrow } from './useIsNarrow';
import { createThemedStyles } from './useTheme';
import { WelcomeArt } from './WelcomeArt';

const PANEL_PADDING = 28;

interface WelcomeLayoutProps {
  /** At most 200 points square. */
  art: ReactNode;
  /** Text between `<b>` and `</b>` is bold. */
  title: string;
  message?: string;
  step?: Step;
  onBack?: () => void;
  /** Controls, below the message. */
  children: ReactNode;
}

/** A full-screen illustration above a panel. It needs no navigator. */
export function WelcomeLayout({ art, title, message, step, onBack, children }: WelcomeLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const titleVariant = isNarrow ? 'page' : 'headline';
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <WelcomeArt>{art}</WelcomeArt>
        {onBack && (
          <View style={styles.backButton}>
            <BackButton onPress={onBack} />
          </View>
        )}
        <View
          style={[
            layoutStyles.column,
            styles.panel,
            isNarrow && styles.narrowPanel,
            { paddingBottom: insets.bottom + PANEL_PADDING },
          ]}
        >
          {step && <StepDots {...step} />}
          <Entrance key={title} style={styles.section}>
            <Text role="heading" variant={titleVariant} isCentered>
              {title.split(/<\/?b>/).map((text, index) => (
                <Text key={index} variant={titleVariant} weight={index % 2 === 0 ? 400 : 700}>
                  {text}
                </Text>
              ))}
            </Text>
            {message ? (
              <Text color="secondary" isCentered>
                {message}
              </Text>
            ) : null}
          </Entrance>
          <View style={styles.section}>{children}</View>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  scrollContent: { flexGrow: 1 },
  backButton: { position: 'absolute', top: spacing.md, start: 10 },
  panel: {
    gap: spacing.gutter,
    paddingTop: PANEL_PADDING,
    paddingHorizontal: PANEL_PADDING,
    borderTopStartRadius: radii.hero,
    borderTopEndRadius: radii.hero,
    backgroundColor: colors.card,
    boxShadow: shadows.bottomBar,
  },
  narrowPanel: { paddingHorizontal: spacing.list },
  section: { gap: spacing.md },
}));
