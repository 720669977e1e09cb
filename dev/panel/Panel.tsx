import { useState } from 'react';
import { AccountsSection } from './sections/AccountsSection';
import { DeviceFilesSection } from './sections/DeviceFilesSection';
import { DeviceSection } from './sections/DeviceSection';
import { EventsSection } from './sections/EventsSection';
import { FileManagerSection } from './sections/FileManagerSection';
import { NetworkSection } from './sections/NetworkSection';
import { NotificationsSection } from './sections/NotificationsSection';
import { PermissionsSection } from './sections/PermissionsSection';
import { PurchaseSection } from './sections/PurchaseSection';
import { ResetSection } from './sections/ResetSection';
import { SampleSection } from './sections/SampleSection';
import { StoredObjectsSection } from './sections/StoredObjectsSection';

const TABS = [
  { name: 'Cloud', sections: [SampleSection, NetworkSection, ResetSection, AccountsSection] },
  {
    name: 'Phone',
    sections: [
      EventsSection,
      DeviceSection,
      PermissionsSection,
      PurchaseSection,
      NotificationsSection,
    ],
  },
  { name: 'Storage', sections: [StoredObjectsSection, DeviceFilesSection, FileManagerSection] },
];

export function Panel() {
  const [tabIndex, setTabIndex] = useState(0);
  return (
    <>
      <nav>
        {TABS.map(({ name }, index) => (
          <button key={name} aria-pressed={index === tabIndex} onClick={() => setTabIndex(index)}>
            {name}
          </button>
        ))}
      </nav>
      <div className="sections">
        {TABS[tabIndex]?.sections.map((PanelSection, index) => (
          <PanelSection key={index} />
        ))}
      </div>
    </>
  );
}
