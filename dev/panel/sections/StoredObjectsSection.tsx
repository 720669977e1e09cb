import { useCallback, useState } from 'react';
import { servers } from '../../app/servers';
import { Button, Row, SelectRow } from '../Controls';
import { FileList } from '../FileList';
import { Section } from '../Section';
import { usePolledValue, usePolledServerStatus } from '../usePolledValue';

const PREVIEW_BYTES = 1024;

export function StoredObjectsSection() {
  const accounts = usePolledServerStatus()?.accounts ?? [];
  const [accountId, setAccountId] = useState('google-1');
  const [preview, setPreview] = useState<{ path: string; text: string } | null>(null);
  const objects = usePolledValue(useCallback(() => servers.listObjects(accountId), [accountId]));

  async function showPreview(path: string): Promise<void> {
    const bytes = await servers.readObject(accountId, path);
    setPreview({ path, text: new TextDecoder().decode(bytes.subarray(0, PREVIEW_BYTES)) });
  }

  return (
    <Section
      title="Stored objects"
      hint="What a provider sees. Damage one, then run a check in Health."
    >
      <SelectRow
        label="Account"
        options={Object.fromEntries(accounts.map(({ label, id }) => [label, id]))}
        value={accountId}
        onChange={setAccountId}
      />
      <FileList
        files={objects}
        renderActions={(path) => (
          <>
            <Button label="View" onClick={() => showPreview(path)} />
            <Button label="Corrupt" onClick={() => servers.corruptObject(accountId, path)} />
            <Button
              label="Delete"
              tone="danger"
              onClick={() => servers.deleteObject(accountId, path)}
            />
          </>
        )}
      />
      {preview && (
        <>
          <Row title="First kilobyte" detail={preview.path}>
            <Button label="Close" onClick={() => setPreview(null)} />
          </Row>
          <pre>{preview.text}</pre>
        </>
      )}
    </Section>
  );
}
