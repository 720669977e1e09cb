import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FileRow } from '../../components/files/FileRow';
import { formatFolderPath, getFolderName } from '../../components/files/folder-text';
import { ItemRow } from '../../components/files/ItemRow';
import { useItemInteraction } from '../../components/files/useItemInteraction';
import { useEngine } from '../../hooks/useEngine';
import type { Selection } from '../../hooks/useSelection';
import { formatShortDate, joinDetails } from '../../i18n/format';
import { ROOT_FOLDER_ID, type FileItem, type Folder } from '../../services/catalog/model';
import { getFileTime } from '../../services/catalog/file-time';
import { findMatchRanges } from '../../services/search/snippets';
import { Highlights } from '../../ui/Highlights';
import { Text } from '../../ui/Text';
import { useSnippet } from './useSnippet';

/** Reserves one line while a snippet loads. */
const NO_BREAK_SPACE = '\u00a0';
/** A snippet reads in the direction of its own text, whatever the app's language. */
const SNIPPET_STYLE = { writingDirection: 'auto', alignSelf: 'flex-start' } as const;

interface ResultRowProps {
  terms: readonly string[];
  selection: Selection;
}

export function FolderResultRow({ folder, terms, selection }: ResultRowProps & { folder: Folder }) {
  const { catalog } = useEngine();
  const interaction = useItemInteraction(folder, { selection });
  return (
    <ItemRow
      {...interaction}
      item={folder}
      nameHighlights={findMatchRanges(folder.name, terms)}
      details={formatFolderPath(catalog, folder.parentId ?? ROOT_FOLDER_ID)}
    />
  );
}

interface FileResultRowProps extends ResultRowProps {
  file: FileItem;
  hasSnippet: boolean;
  onPress: (file: FileItem) => void;
}

export const FileResultRow = memo(function FileResultRow({
  file,
  terms,
  hasSnippet,
  ...rowProps
}: FileResultRowProps) {
  // Re-renders the formatted date when the language changes.
  useTranslation();
  const folder = useEngine().catalog.getFolder(file.folderId);
  return (
    <FileRow
      {...rowProps}
      file={file}
      nameHighlights={findMatchRanges(file.name, terms)}
      details={joinDetails(formatShortDate(getFileTime(file)), folder && getFolderName(folder))}
    >
      {hasSnippet && <SnippetLine file={file} terms={terms} />}
    </FileRow>
  );
});

function SnippetLine({ file, terms }: Pick<FileResultRowProps, 'file' | 'terms'>) {
  const snippet = useSnippet(file, terms);
  return (
    <Text variant="small" numberOfLines={2} style={SNIPPET_STYLE}>
      {snippet ? <Highlights text={snippet.text} ranges={snippet.highlights} /> : NO_BREAK_SPACE}
    </Text>
  );
}
