import { createStore } from 'zustand/vanilla';
import { EngineError } from '../common/errors';
import type { Core, Service } from '../core';
import { hasLockTimeoutExpired, readClock, type ClockReading } from './away-time';

interface AppLockState {
  isLocked: boolean;
  /** True in the background while the lock is enabled, so that no content shows on return. */
  isCovered: boolean;
  /** True when the lock screen should prompt without waiting for a tap. */
  isPromptDue: boolean;
}

/** `unavailable`: the device has no screen lock. */
type AuthenticationResult = 'accepted' | 'rejected' | 'unavailable';

interface PreviewCache {
  clearCache(): Promise<void>;
}

/** Decides when the screens are locked. The rest of the engine runs regardless. */
export class AppLock implements Service {
  readonly store = createStore<AppLockState>(() => ({
    isLocked: false,
    isCovered: false,
    isPromptDue: false,
  }));

  private backgroundStart: { reading: ClockReading; wasAuthenticating: boolean } | null = null;
  private isAuthenticating = false;
  private subscriptions: (() => void)[] = [];

  constructor(
    private readonly core: Pick<Core, 'ports' | 'preferences'>,
    private readonly previewCaches: PreviewCache[],
  ) {}

  /** Must run after the caches have loaded. */
  async load(): Promise<void> {
    if (this.isEnabled()) await this.lock();
  }

  start(): void {
    const { ports, preferences } = this.core;
    this.subscriptions = [
      ports.device.subscribe(({ isForeground }, previous) => {
        if (isForeground !== previous.isForeground) this.handleForegroundChange(isForeground);
      }),
      preferences.subscribe(({ lockEnabled }, previous) => {
        if (lockEnabled !== previous.lockEnabled) this.applyScreenPrivacy();
      }),
    ];
    this.handleForegroundChange(ports.device.getState().isForeground);
    this.applyScreenPrivacy();
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Also unlocks if the device's screen lock was removed, which took the device's passcode. */
  async unlock(promptMessage: string): Promise<AuthenticationResult> {
    this.store.setState({ isPromptDue: false });
    const result = await this.authenticateUser(promptMessage);
    if (result === 'rejected') return result;
    // Android can report the result of its passcode screen before the return to the foreground.
    if (this.backgroundStart) this.backgroundStart.reading = readClock(this.core.ports.clock);
    this.store.setState({ isLocked: false });
    return result;
  }

  /** Changes nothing if the user fails or cancels the authentication. */
  async setEnabled(lockEnabled: boolean, promptMessage: string): Promise<void> {
    const result = await this.unlock(promptMessage);
    if (lockEnabled && result === 'unavailable') throw new EngineError('screenLockMissing');
    if (result !== 'rejected') await this.core.preferences.update({ lockEnabled });
  }

  private isEnabled(): boolean {
    return this.core.preferences.getState().lockEnabled;
  }

  private async authenticateUser(promptMessage: string): Promise<AuthenticationResult> {
    const { authentication } = this.core.ports;
    if (!(await authentication.isAvailable())) return 'unavailable';
    this.isAuthenticating = true;
    try {
      return (await authentication.authenticateUser(promptMessage)) ? 'accepted' : 'rejected';
    } finally {
      this.isAuthenticating = false;
    }
  }

  private async lock(): Promise<void> {
    this.store.setState({ isLocked: true });
    await Promise.all(
      this.previewCaches.map((cache) => cache.clearCache().catch(this.core.ports.reportCrash)),
    );
  }

  private handleForegroundChange(isForeground: boolean): void {
    const reading = readClock(this.core.ports.clock);
    if (!isForeground) {
      this.backgroundStart = { reading, wasAuthenticating: this.isAuthenticating };
      this.store.setState({ isCovered: this.isEnabled(), isPromptDue: false });
      return;
    }

    const { backgroundStart } = this;
    this.backgroundStart = null;
    if (
      this.isEnabled() &&
      backgroundStart &&
      hasLockTimeoutExpired(backgroundStart.reading, reading)
    ) {
      void this.lock();
    }
    // Android's passcode screen is another activity. Prompting on return from it would loop.
    const isPromptDue = this.store.getState().isLocked && !backgroundStart?.wasAuthenticating;
    this.store.setState({ isCovered: false, isPromptDue });
  }

  private applyScreenPrivacy(): void {
    const { authentication, reportCrash } = this.core.ports;
    authentication.setScreenPrivacy(this.isEnabled()).catch(reportCrash);
  }
}
