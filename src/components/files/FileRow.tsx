import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBytes, formatShortDate, joinDetails } from '../../i18n/format';
import type { FileItem } from '../../services/catalog/model';
import { areFilePropsEqual } from './file-props';
import { FileIndicators } from './FileIndicators';
import { ItemRow, type ItemRowProps } from './ItemRow';
import { useItemInteraction, type ItemProps } from './useItemInteraction';

interface FileRowProps
  extends ItemProps<FileItem>, Pick<ItemRowProps, 'nameHighlights' | 'trailing' | 'children'> {
  file: FileItem;
  /** Defaults to the size and the date. */
  details?: string;
}

export const FileRow = memo(function FileRow({
  file,
  details,
  selection,
  onPress,
  ...rowProps
}: FileRowProps) {
  // Re-renders the formatted details when the language changes.
  useTranslation();
  const interaction = useItemInteraction(file, { selection, onPress });
  return (
    <ItemRow
      {...rowProps}
      {...interaction}
      item={file}
      details={
        details ?? joinDetails(formatBytes(file.sizeBytes), formatShortDate(file.modifiedAt))
      }
      indicators={<FileIndicators file={file} />}
    />
  );
}, areFilePropsEqual);
