import { useEffect, useEffectEvent } from 'react';
import { confirmMobileData } from '../../components/transfers/transfer-dialogs';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { needsMobileDataConsent } from '../../services/transfers/batch-prompts';

/** Asks about mobile data when a large transfer is queued on it, or Wi-Fi gives way to it. */
export function useMobileDataPrompt(): void {
  const engine = useEngine();
  const [showPrompt] = useAsyncAction(() => confirmMobileData(engine));
  const showMobileDataPrompt = useEffectEvent(() => void showPrompt());

  useEffect(() => {
    const { transfers, ports } = engine;
    const subscriptions = [
      transfers.enqueuedBatches.subscribe(([firstId = '']) => {
        if (needsMobileDataConsent(transfers, transfers.list.getTransfer(firstId)))
          showMobileDataPrompt();
      }),
      ports.device.subscribe(({ network, isForeground }, previous) => {
        if (isForeground && network === 'cellular' && previous.network === 'wifi')
          showMobileDataPrompt();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [engine]);
}
