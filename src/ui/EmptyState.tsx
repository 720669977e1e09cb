import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonAction } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tint, Tone } from './theme';
import { radii, spacing } from './tokens';

interface EmptyStateProps {
  icon?: LucideIcon;
  tone?: Tone | Tint;
  title: string;
  message: string;
  action?: ButtonAction & { icon?: LucideIcon; isPending?: boolean };
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      {icon && <IconTile icon={icon} tone={tone} size={80} radius={radii.sheet} iconSize={36} />}
      <View style={styles.text}>
        <Text role="heading" variant="subtitle" isCentered>
          {title}
        </Text>
        <Text variant="small" color="secondary" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.list,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.list,
  },
  text: { width: '100%', maxWidth: 320, gap: 6 },
  button: { minWidth: 160, maxWidth: '100%' },
});
