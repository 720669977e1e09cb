import { millisecondsInMinute } from 'date-fns/constants';
import { expect, it } from 'vitest';
import { sleep } from '../../../src/utils/async';
import { startTestDevice } from '../../support/test-pool';

const isAdFree = (device) => device.engine.preferences.getState().adFree;

async function buyWithResult(result) {
  const device = await startTestDevice([]);
  device.ports.billing.purchaseResult = result;
  await device.engine.purchase.buyUpgrade();
  return device;
}

it.each(['cancelled', 'pending', 'failed'])('keeps ads after a %s purchase', async (result) => {
  expect(isAdFree(await buyWithResult(result))).toBe(false);
});

it('stays ad-free after a restart with the store unreachable', async () => {
  const device = await buyWithResult('purchased');
  device.ports.billing.isReachable = false;
  await device.restart();
  expect(isAdFree(device)).toBe(true);
});

it('notices a pending purchase that completes while the app is open', async () => {
  const device = await buyWithResult('pending');
  device.ports.billing.isOwned = true;
  await sleep(2 * millisecondsInMinute);
  expect(isAdFree(device)).toBe(true);
});

it('notices at launch a pending purchase that completed meanwhile', async () => {
  const device = await buyWithResult('pending');
  device.ports.billing.isOwned = true;
  await device.restart();
  await sleep(0);
  expect(isAdFree(device)).toBe(true);
});

it.each([
  ['restored', { isOwned: true }],
  ['notFound', { isOwned: false }],
  ['unreachable', { isReachable: false }],
])('reports a restore as %s', async (result, billingState) => {
  const device = await startTestDevice([]);
  Object.assign(device.ports.billing, billingState);
  expect(await device.engine.purchase.restoreUpgrade()).toBe(result);
});
