import { defineTask } from 'expo-task-manager';
import service from 'react-native-background-actions';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { waitForAbort } from '../../../src/utils/async';
import { mockPlatform } from './support/mock-platform';

const deviceState = createStore(() => ({ isForeground: true }));

vi.mock('expo-keep-awake', () => ({}));
vi.mock('expo-task-manager', () => ({ defineTask: vi.fn() }));
vi.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
}));
vi.mock('react-native-background-actions', () => {
  let isRunning = false;
  const start = vi.fn(async (runTask) => {
    isRunning = true;
    void runTask();
  });
  const stop = vi.fn(async () => (isRunning = false));
  return {
    default: { start, stop, isRunning: () => isRunning, updateNotification: vi.fn(), on: vi.fn() },
  };
});
vi.doMock('../../../adapters/phone/device-state', () => ({
  deviceState,
  refreshDeviceState: vi.fn(),
}));
mockPlatform('android');
const { background, defineBackgroundTask } = await import('../../../adapters/phone/background');

describe('the scheduled task', () => {
  const invokeTask = () => defineTask.mock.lastCall[1]();

  function startTask(runTask, reportCrash = vi.fn()) {
    defineBackgroundTask(runTask, reportCrash);
    return invokeTask();
  }

  it('aborts after 8 minutes', async () => {
    vi.useFakeTimers();
    const result = startTask(waitForAbort);
    await vi.advanceTimersByTimeAsync(8 * 60_000);
    expect(await result).toBe('success');
  });

  it('aborts an unfinished run when the next one starts', async () => {
    vi.useFakeTimers();
    const runTask = vi.fn(waitForAbort);
    void startTask(runTask);
    void invokeTask();
    await vi.advanceTimersByTimeAsync(0);
    expect(runTask.mock.calls.map(([signal]) => signal.aborted)).toEqual([true, false]);
  });

  it('withholds the result of an unfinished run until the next one ends', async () => {
    vi.useFakeTimers();
    const onFirstResult = vi.fn();
    void startTask(waitForAbort).then(onFirstResult);
    await vi.advanceTimersByTimeAsync(7 * 60_000);
    void invokeTask();
    await vi.advanceTimersByTimeAsync(7 * 60_000);
    expect(onFirstResult).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(60_000);
    expect(onFirstResult).toHaveBeenCalledWith('success');
  });

  it('reports a failed run', async () => {
    const reportCrash = vi.fn();
    expect(await startTask(() => Promise.reject(new RangeError()), reportCrash)).toBe('failed');
    expect(reportCrash).toHaveBeenCalledWith(expect.any(RangeError));
  });
});

describe('the foreground service', () => {
  const showProgress = (progress) =>
    background.showProgress({ title: 'Uploading', body: '3 files' }, progress);

  beforeEach(async () => {
    deviceState.setState({ isForeground: true });
    await background.hideProgress();
  });

  it('starts once for concurrent calls and skips an unchanged notification', async () => {
    await Promise.all([0.1, 0.101, 0.2].map(showProgress));
    expect(service.start).toHaveBeenCalledOnce();
    expect(service.updateNotification).toHaveBeenCalledOnce();
  });

  it('does not start in the background', async () => {
    deviceState.setState({ isForeground: false });
    await showProgress(0.1);
    expect(service.start).not.toHaveBeenCalled();
  });

  it('stops when it is hidden during its start', async () => {
    await Promise.all([showProgress(0.1), background.hideProgress()]);
    expect(service.isRunning()).toBe(false);
  });

  it('stops before it has run for 6 hours in the background', async () => {
    vi.useFakeTimers();
    await showProgress(0.1);
    deviceState.setState({ isForeground: false });
    await vi.advanceTimersByTimeAsync(359 * 60_000);
    await showProgress(0.9);
    expect(service.isRunning()).toBe(false);
  });
});
