import { useCallback, useState } from 'react';
import type { FileManagerEntry } from '../../../src/ports/file-manager';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { Button, Row } from '../Controls';
import { Section } from '../Section';
import { useDeviceState, useHandle } from '../useHandle';
import { usePolledValue } from '../usePolledValue';

function FolderBrowser() {
  const { device } = useHandle();
  const [openFolders, setOpenFolders] = useState<FileManagerEntry[]>([]);
  const folderId = openFolders.at(-1)?.id ?? ROOT_FOLDER_ID;
  const entries = usePolledValue(
    useCallback(() => device.listInFileManager(folderId), [device, folderId]),
  );

  function openEntry(entry: FileManagerEntry) {
    if (entry.mime !== null) return device.openInFileManager(entry.id);
    setOpenFolders([...openFolders, entry]);
  }

  return (
    <>
      <Row title={['Tarn', ...openFolders.map((folder) => folder.name)].join(' / ')}>
        {openFolders.length > 0 && (
          <Button label="Up" onClick={() => setOpenFolders(openFolders.slice(0, -1))} />
        )}
      </Row>
      <div className="list">
        {entries?.map((entry) => (
          <Row key={entry.id} title={entry.name} detail={entry.mime ?? 'Folder'}>
            <Button label="Open" onClick={() => openEntry(entry)} />
          </Row>
        ))}
      </div>
    </>
  );
}

export function FileManagerSection() {
  const { isFileManagerRootVisible } = useDeviceState();
  return (
    <Section title="File manager">
      {isFileManagerRootVisible ? (
        <FolderBrowser />
      ) : (
        <p>Turn the file manager on in Tarn’s settings to browse the pool as other apps do.</p>
      )}
    </Section>
  );
}
