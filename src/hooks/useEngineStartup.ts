import { useEffect, useState } from 'react';
import type { Engine } from '../services/engine';

type StartupStatus = 'starting' | 'ready' | 'failed' | 'retrying';

export function useEngineStartup(engine: Engine) {
  const [status, setStatus] = useState<StartupStatus>('starting');
  const isPending = status === 'starting' || status === 'retrying';

  useEffect(() => {
    if (!isPending) return;
    engine.start().then(
      () => setStatus('ready'),
      (error: unknown) => {
        engine.ports.reportCrash(error);
        setStatus('failed');
      },
    );
  }, [engine, isPending]);

  return { status, retryStartup: () => setStatus('retrying') };
}
