import { shallow } from 'zustand/shallow';
import type { Selection } from '../../hooks/useSelection';
import type { FileItem } from '../../services/catalog/model';

interface FileProps {
  file: FileItem;
  selection?: Selection;
}

/** The comparator for `memo`, so that selecting one file does not re-render the others. */
export function areFilePropsEqual(
  { selection: previousSelection, ...previousProps }: FileProps,
  { selection, ...props }: FileProps,
): boolean {
  const { id } = props.file;
  return (
    shallow(previousProps, props) &&
    previousSelection?.isActive === selection?.isActive &&
    previousSelection?.selectedIds.has(id) === selection?.selectedIds.has(id)
  );
}
