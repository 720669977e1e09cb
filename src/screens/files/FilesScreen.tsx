import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import type { ScreenProps, TabParams } from '../../navigation/routes';
import { ROOT_FOLDER_ID } from '../../services/catalog/model';
import { FolderView } from './FolderView';
import { resolveOpenFolderId } from './open-folder';

export function FilesScreen({ route }: ScreenProps<'Files'>) {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, 'Files'>>();
  const requestedId = route.params?.folderId;
  const folderId = useCatalogQuery(
    (catalog) => resolveOpenFolderId(catalog, requestedId),
    [requestedId],
  );
  const [scrollOffsets] = useState(() => new Map<string, number>());

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) navigation.setParams({ folderId: ROOT_FOLDER_ID });
      }),
    [navigation],
  );

  return (
    <FolderView
      key={folderId}
      folderId={folderId}
      scrollOffsets={scrollOffsets}
      onOpenFolder={(id) => navigation.setParams({ folderId: id })}
    />
  );
}
