import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Folder from 'lucide-react-native/icons/folder';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { createThemedStyles, useTheme } from '../ui/useTheme';
import type { TabParams } from './routes';

const CREATE_BUTTON_SIZE = 64;

const TABS = {
  Home: { icon: House, labelKey: 'routes.home' },
  Files: { icon: Folder, labelKey: 'routes.files' },
  Photos: { icon: Image, labelKey: 'routes.photos' },
  More: { icon: LayoutGrid, labelKey: 'routes.more' },
} as const;

export function TabBar({
  state,
  navigation,
  insets,
  onCreate,
}: BottomTabBarProps & { onCreate: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    function selectTab() {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    }
    return (
      <TabButton
        key={route.key}
        name={route.name as keyof TabParams}
        isSelected={isSelected}
        onPress={selectTab}
      />
    );
  });

  return (
    <View style={styles.container}>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {tabs.slice(0, 2)}
        <View style={styles.createButtonGap} />
        {tabs.slice(2)}
      </View>
      <Touchable aria-label={t('routes.create')} onPress={onCreate} style={styles.createButton}>
        <Gradient radius={radii.pill} />
        <Icon icon={Plus} size={28} strokeWidth={2.5} color={colors.onGradient} />
      </Touchable>
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { icon, labelKey } = TABS[name];
  const color = isSelected ? 'accent' : 'secondary';
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View style={[styles.tabContent, isSelected && styles.selectedTabContent]}>
        <Icon icon={icon} size={22} color={colors[color]} />
        <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {t(labelKey)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, gradient, shadows, tones }) => ({
  // The container includes the overhang, because Android delivers no touch outside a parent.
  container: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    paddingTop: sizes.tabBarOverhang,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.bottomBar,
  },
  tab: {
    flex: 1,
    maxWidth: 130,
    height: sizes.tabBar,
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  tabContent: {
    flex: 1,
    width: '100%',
    maxWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radii.card,
  },
  selectedTabContent: { backgroundColor: tones.accent.wash },
  createButtonGap: { width: '24%', maxWidth: 2 * CREATE_BUTTON_SIZE },
  createButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: CREATE_BUTTON_SIZE,
    height: CREATE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: gradient[0],
    boxShadow: shadows.createButton,
  },
}));
