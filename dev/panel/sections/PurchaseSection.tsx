import { DeviceSettingRow } from '../Controls';
import { Section } from '../Section';

export function PurchaseSection() {
  return (
    <Section title="App store">
      <DeviceSettingRow
        label="Purchase answer"
        setting="purchaseResult"
        options={{
          Purchased: 'purchased',
          Cancelled: 'cancelled',
          Pending: 'pending',
          Failed: 'failed',
        }}
      />
      <DeviceSettingRow
        label="Ad-free upgrade"
        setting="ownsUpgrade"
        options={{ 'Not owned': false, Owned: true }}
      />
    </Section>
  );
}
