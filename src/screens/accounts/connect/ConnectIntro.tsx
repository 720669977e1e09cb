import { View } from 'react-native';
import { ProviderIcon } from '../../../components/accounts/ProviderIcon';
import type { ProviderType } from '../../../ports/providers';
import { Logo } from '../../../ui/Logo';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/tokens';
import { createThemedStyles } from '../../../ui/useTheme';

const DOT_OPACITIES = [0.3, 0.6, 1];

interface ConnectIntroProps {
  type: ProviderType;
  title: string;
  message?: string;
}

/** The provider's icon, linked to Tarn's, above a heading. */
export function ConnectIntro({ type, title, message }: ConnectIntroProps) {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      <View style={styles.icons}>
        <ProviderIcon type={type} size={64} />
        {DOT_OPACITIES.map((opacity) => (
          <View key={opacity} style={[styles.dot, { opacity }]} />
        ))}
        <Logo size={64} />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="secondary" isCentered>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  intro: { gap: 6, padding: spacing.sm },
  icons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    marginBottom: spacing.md,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
