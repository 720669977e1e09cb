import { useEffect, useState } from 'react';
import type { Script } from '../i18n/languages';
import { loadFonts } from '../ui/fonts';
import { useEngine } from './useEngine';

/** Returns `script` once its fonts have loaded or failed, and the previous script until then. */
export function useLoadedScript(script: Script): Script | null {
  const { ports } = useEngine();
  const [loadedScript, setLoadedScript] = useState<Script | null>(null);
  useEffect(() => {
    let isCurrent = true;
    void loadFonts(script)
      .catch(ports.reportCrash)
      .then(() => isCurrent && setLoadedScript(script));
    return () => {
      isCurrent = false;
    };
  }, [script, ports]);
  return loadedScript;
}
