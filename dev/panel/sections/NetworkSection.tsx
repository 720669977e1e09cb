import { KIB, MIB } from '../../../src/utils/bytes';
import { servers } from '../../app/servers';
import { DeviceSettingRow, SelectRow } from '../Controls';
import { Section } from '../Section';
import { useHandle } from '../useHandle';
import { usePolledServerStatus } from '../usePolledValue';

const LINK_SPEEDS = {
  Unlimited: null,
  '10 MB/s': 10 * MIB,
  '2 MB/s': 2 * MIB,
  '256 KB/s': 256 * KIB,
};
const TELEGRAM_FILE_LIMITS = { '2,000 MB': 2000 * MIB, '20 MB': 20 * MIB, '4 MB': 4 * MIB };

export function NetworkSection() {
  const { setTelegramFileLimit } = useHandle();
  const status = usePolledServerStatus();
  return (
    <Section title="Network">
      <DeviceSettingRow
        label="Network type"
        setting="network"
        options={{ 'Wi-Fi': 'wifi', 'Mobile data': 'cellular', Offline: 'offline' }}
      />
      <SelectRow
        label="Link speed"
        options={LINK_SPEEDS}
        value={status?.linkBytesPerSecond ?? null}
        onChange={servers.setLinkSpeed}
      />
      <SelectRow
        label="Telegram’s file limit"
        options={TELEGRAM_FILE_LIMITS}
        value={status?.telegramFileLimitBytes ?? TELEGRAM_FILE_LIMITS['2,000 MB']}
        onChange={setTelegramFileLimit}
      />
    </Section>
  );
}
