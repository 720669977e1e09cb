import type { ResetScope } from '../../app/reset';
import { Button, Row } from '../Controls';
import { Section } from '../Section';
import { useHandle } from '../useHandle';

export function ResetSection() {
  const { scheduleReset } = useHandle();

  function resetAndReload(scope: ResetScope): void {
    scheduleReset(scope);
    location.replace('/');
  }

  return (
    <Section title="Start again">
      <Row title="Reinstall" detail="Keeps the phone’s own files">
        <Button label="Reinstall the app" onClick={() => resetAndReload('app')} />
      </Row>
      <Row title="New phone" detail="Keeps what the accounts hold">
        <Button label="Wipe the phone" onClick={() => resetAndReload('device')} />
      </Row>
      <Row title="Everything" detail="Also empties the accounts">
        <Button
          label="Reset everything"
          tone="danger"
          onClick={() => resetAndReload('everything')}
        />
      </Row>
    </Section>
  );
}
