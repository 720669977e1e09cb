import type { ReactNode } from 'react';
import { KIB } from '../../src/utils/bytes';
import { Row } from './Controls';

const MAX_ROW_COUNT = 500;

interface FileListProps {
  files: { path: string; sizeBytes: number }[] | undefined;
  renderActions: (path: string) => ReactNode;
}

export function FileList({ files = [], renderActions }: FileListProps) {
  return (
    <div className="list">
      {files.length === 0 && <p>Nothing here yet.</p>}
      {files.slice(0, MAX_ROW_COUNT).map(({ path, sizeBytes }) => {
        const nameIndex = path.lastIndexOf('/') + 1;
        const size = `${Math.ceil(sizeBytes / KIB).toLocaleString('en')} KB`;
        return (
          <Row
            key={path}
            title={path.slice(nameIndex)}
            detail={`${size} · /${path.slice(0, nameIndex)}`}
          >
            {renderActions(path)}
          </Row>
        );
      })}
      {files.length > MAX_ROW_COUNT && <p>And {files.length - MAX_ROW_COUNT} more.</p>}
    </div>
  );
}
