import { registerRootComponent } from 'expo';
import { useEffect, useRef, useState } from 'react';
import { HANDLE_READY_EVENT, type DevHandle } from '../app/handle';
import { Panel } from './Panel';
import './panel.css';
import { HandleContext } from './useHandle';

const APP_URL = `/${location.search}`;

/** The app runs in an iframe, so that its window size, sheets and dialogs are those of a phone. */
function Workbench() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [handle, setHandle] = useState<DevHandle>();

  useEffect(() => {
    const readHandle = () => setHandle(frameRef.current?.contentWindow?.tarn);
    window.addEventListener(HANDLE_READY_EVENT, readHandle);
    return () => window.removeEventListener(HANDLE_READY_EVENT, readHandle);
  }, []);

  return (
    <div className="workbench">
      <main className="device">
        <iframe ref={frameRef} title="Tarn" src={APP_URL} />
      </main>
      <aside className="panel" aria-label="Developer panel">
        <header>
          <h1>Tarn</h1>
          <p>A simulated phone and six local storage servers. Nothing leaves this computer.</p>
        </header>
        {handle && (
          <HandleContext value={handle}>
            <Panel />
          </HandleContext>
        )}
      </aside>
    </div>
  );
}

export function startWorkbench(): void {
  registerRootComponent(Workbench);
}
