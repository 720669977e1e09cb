import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { RowText } from '../../ui/RowText';
import type { Tone } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

interface OfferCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

export function OfferCard({ icon, tone, title, message, children }: OfferCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <RowText title={title} hint={message} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg },
  header: { flexDirection: 'row', gap: 14, marginBottom: spacing.sm },
});
