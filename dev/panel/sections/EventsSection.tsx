import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { Button, Row } from '../Controls';
import { Section } from '../Section';
import { useHandle } from '../useHandle';

const EDITED_FILE_PATH = 'Documents/Notes.txt';

export function EventsSection() {
  const { device } = useHandle();

  function fireScheduleNextDay(): Promise<void> {
    device.advanceClock(millisecondsInDay);
    return device.fireSchedule();
  }

  return (
    <Section title="Use the phone">
      <Row title="Camera" detail="Adds to the photo library">
        <Button label="Take a photo" onClick={() => device.takePhoto()} />
      </Row>
      <Row title="Editor" detail={EDITED_FILE_PATH}>
        <Button
          label="Edit a file"
          onClick={() =>
            device.appendText(EDITED_FILE_PATH, `Edited ${new Date().toLocaleString()}\n`)
          }
        />
      </Row>
      <Row title="Share menu" detail="With files from this computer">
        <Button label="Share into Tarn" onClick={device.shareChosenFiles} />
      </Row>
      <Row title="Back button" detail="As on Android">
        <Button label="Press Back" onClick={device.pressBack} />
      </Row>
      <Row title="Another app" detail="Triggers the app lock">
        <Button label="Away for 60 s" onClick={() => device.leaveApp(millisecondsInMinute)} />
      </Row>
      <Row title="Background task" detail="Runs as if a day had passed">
        <Button label="Fire the schedule" onClick={fireScheduleNextDay} />
      </Row>
    </Section>
  );
}
