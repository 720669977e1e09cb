/**
 * Every tab shares the fake device's storage, and two engines would overwrite each other's state.
 * So the newest tab takes the device over, and the previous one leaves the app.
 */
export function acquireTabLock(): void {
  navigator.locks
    .request('tarn-device', { steal: true }, () => new Promise(() => undefined))
    .catch(() => window.parent.location.replace('/other-tab.html'));
}
