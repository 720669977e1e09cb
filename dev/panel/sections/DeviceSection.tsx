import { millisecondsInDay } from 'date-fns/constants';
import { GIB, MIB } from '../../../src/utils/bytes';
import { Button, DeviceSettingRow, Row } from '../Controls';
import { Section } from '../Section';
import { useDeviceState, useHandle } from '../useHandle';

export function DeviceSection() {
  const { device } = useHandle();
  const offsetDays = Math.round(useDeviceState().clockOffsetMs / millisecondsInDay);
  return (
    <Section title="Phone settings">
      <DeviceSettingRow
        label="Charger"
        setting="isCharging"
        options={{ Unplugged: false, 'Plugged in': true }}
      />
      <DeviceSettingRow
        label="Free space"
        setting="freeBytes"
        options={{ '24 GB': 24 * GIB, '100 MB': 100 * MIB, None: 0 }}
      />
      <DeviceSettingRow
        label="Screen lock"
        setting="isAuthenticationEnrolled"
        options={{ 'Set up': true, None: false }}
      />
      <DeviceSettingRow
        label="System, after a reload"
        setting="platform"
        options={{ Android: 'android', iOS: 'ios' }}
      />
      <Row title="Clock" detail={`Days ahead: ${offsetDays}`}>
        <Button label="Add a day" onClick={() => device.advanceClock(millisecondsInDay)} />
        <Button label="Correct" onClick={() => device.updateSettings({ clockOffsetMs: 0 })} />
      </Row>
    </Section>
  );
}
