import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '../../ui/SectionTitle';
import { spacing } from '../../ui/tokens';

interface HomeSectionProps {
  title: string;
  onSeeAll?: () => void;
  children: ReactNode;
}

export function HomeSection({ title, onSeeAll, children }: HomeSectionProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <SectionTitle
        title={title}
        action={onSeeAll && { label: t('common.seeAll'), onPress: onSeeAll }}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
});
