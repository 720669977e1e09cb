import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Folder } from '../../services/catalog/model';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { NameText } from '../../ui/NameText';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useTheme } from '../../ui/useTheme';
import { getFolderName } from './folder-text';

const MAX_CRUMB_COUNT = 4;
const COLLAPSED_CRUMB_COUNT = 2;

interface BreadcrumbsProps {
  /** From the root to the open folder. */
  path: readonly Folder[];
  onOpenFolder: (folderId: string) => void;
}

/** A long path shows its last folders, after a button that expands it into a scrolling strip. */
export function Breadcrumbs({ path, onOpenFolder }: BreadcrumbsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [expandedFolderId, setExpandedFolderId] = useState<string>();
  const openFolderId = path.at(-1)?.id;
  const isExpanded = expandedFolderId === openFolderId;
  const isCollapsed = !isExpanded && path.length > MAX_CRUMB_COUNT;

  const crumbs = path.slice(isCollapsed ? -COLLAPSED_CRUMB_COUNT : 0).map((folder) => (
    <View key={folder.id} style={[styles.crumb, folder.parentId !== null && styles.shrinkingCrumb]}>
      {folder.parentId !== null && <Icon icon={ChevronRight} size={14} color={colors.outline} />}
      <Touchable role="link" onPress={() => onOpenFolder(folder.id)} style={styles.link}>
        <NameText
          name={getFolderName(folder)}
          variant="detail"
          weight={600}
          color={folder.id === openFolderId ? 'text' : 'accent'}
        />
      </Touchable>
    </View>
  ));

  return (
    <View role="navigation" aria-label={t('files.folderPath')}>
      {isExpanded ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View style={styles.strip}>{crumbs}</View>
        </ScrollView>
      ) : (
        <View style={styles.strip}>
          {isCollapsed && (
            <IconButton
              icon={Ellipsis}
              iconSize={18}
              tone="accent"
              label={t('files.showFolderPath')}
              onPress={() => setExpandedFolderId(openFolderId)}
            />
          )}
          {crumbs}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  crumb: { flexDirection: 'row', alignItems: 'center' },
  shrinkingCrumb: { flexShrink: 1, minWidth: sizes.touchTarget + 14 },
  link: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: 200,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 6,
  },
});
