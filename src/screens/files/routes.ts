import type { ScreenMap } from '../../navigation/routes';
import { FileInfoScreen } from './FileInfoScreen';
import { FilesScreen } from './FilesScreen';
import { LargestFilesScreen } from './LargestFilesScreen';
import { OfflineFilesScreen } from './OfflineFilesScreen';
import { StarredScreen } from './StarredScreen';
import { TrashScreen } from './TrashScreen';

export type FilesTabParams = { Files: { folderId?: string } | undefined };

export const filesTabs: ScreenMap<FilesTabParams> = { Files: FilesScreen };

export type FilesParams = {
  FileInfo: { fileId: string };
  Trash: undefined;
  Starred: undefined;
  OfflineFiles: undefined;
  LargestFiles: undefined;
};

export const filesScreens: ScreenMap<FilesParams> = {
  FileInfo: FileInfoScreen,
  Trash: TrashScreen,
  Starred: StarredScreen,
  OfflineFiles: OfflineFilesScreen,
  LargestFiles: LargestFilesScreen,
};
