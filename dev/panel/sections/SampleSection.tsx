import { MIB } from '../../../src/utils/bytes';
import { Button } from '../Controls';
import { Section } from '../Section';
import { useHandle } from '../useHandle';

const BIG_SAMPLE = { name: 'Big sample.bin', sizeBytes: 200 * MIB };

export function SampleSection() {
  const { loadSample, startUpload, fillCatalog } = useHandle();
  return (
    <Section
      title="Sample"
      hint="Generated photos, documents and media, stored twice across test accounts. Slow the link down to watch the 200 MB upload."
    >
      <div className="buttons">
        <Button label="Load the sample" tone="primary" onClick={() => loadSample()} />
        <Button label="Upload a big sample" onClick={() => startUpload(BIG_SAMPLE)} />
        <Button
          label="Add 100,000 empty files"
          onClick={() => fillCatalog({ fileCount: 100_000 })}
        />
      </div>
    </Section>
  );
}
