import { Button } from '../Controls';
import { FileList } from '../FileList';
import { Section } from '../Section';
import { useHandle } from '../useHandle';
import { usePolledValue } from '../usePolledValue';

export function DeviceFilesSection() {
  const { device } = useHandle();
  const files = usePolledValue(device.listFiles);
  return (
    <Section
      title="The phone’s files"
      hint="The photo library and folders, with whatever Tarn saved."
    >
      <FileList
        files={files}
        renderActions={(path) => (
          <>
            <Button label="Download" onClick={() => device.downloadFile(path)} />
            <Button label="Edit" onClick={() => device.appendText(path, 'Edited\n')} />
            <Button label="Delete" tone="danger" onClick={() => device.deleteFile(path)} />
          </>
        )}
      />
    </Section>
  );
}
