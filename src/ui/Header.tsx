import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton } from './BackButton';
import { IsInTabsContext } from './bottom-layout';
import { layoutStyles } from './layout-styles';
import { Text } from './Text';
import { spacing } from './tokens';
import { useIsNarrow } from './useIsNarrow';

/** A longer title uses a smaller variant, so that it fits beside the actions. */
const MAX_LARGE_TITLE_LENGTHS = {
  regular: { withActions: 14, alone: 20 },
  narrow: { withActions: 10, alone: 14 },
};
/** A Chinese, Japanese or Korean character is as wide as this many Latin letters. */
const CJK_CHARACTER_WIDTH = 1.6;
const CJK_CHARACTER = /[\u3000-\ud7af]/;

/** In Latin letters. */
function estimateTextWidth(text: string): number {
  return [...text].reduce(
    (width, character) => width + (CJK_CHARACTER.test(character) ? CJK_CHARACTER_WIDTH : 1),
    0,
  );
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  /** Defaults to leaving the screen. On a tab, the back button shows only when this is set. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function Header({ title, subtitle, leading, onBack, actions }: HeaderProps) {
  const navigation = useNavigation();
  const isInTabs = use(IsInTabsContext);
  const hasBackButton = leading === undefined && (!isInTabs || onBack !== undefined);
  const maxLengths = MAX_LARGE_TITLE_LENGTHS[useIsNarrow() ? 'narrow' : 'regular'];
  const maxLength = actions ? maxLengths.withActions : maxLengths.alone;
  const isLongTitle = estimateTextWidth(title) > maxLength;
  return (
    <View style={[styles.header, hasBackButton && styles.headerWithBackButton]}>
      {hasBackButton ? <BackButton onPress={onBack ?? navigation.goBack} /> : leading}
      <View style={layoutStyles.fill}>
        <Text
          role="heading"
          variant={isLongTitle ? 'bar' : 'heading'}
          numberOfLines={isLongTitle ? 2 : 1}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 68,
    paddingVertical: spacing.sm,
    paddingStart: spacing.list,
    paddingEnd: spacing.list,
  },
  headerWithBackButton: { gap: spacing.xs, paddingStart: 10 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
