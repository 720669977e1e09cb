import { FixedBilling } from '../../test/fakes/fixed-billing';
import { deviceStore, type FakeDeviceState } from './device-store';

/** The fixed billing, with its answers taken from the fake device. */
export class DeviceBilling extends FixedBilling {
  constructor() {
    super();
    this.applyState(deviceStore.getState());
    deviceStore.subscribe((state) => this.applyState(state));
  }

  override async purchase() {
    const result = await super.purchase();
    deviceStore.setState({ ownsUpgrade: this.isOwned });
    return result;
  }

  private applyState({ purchaseResult, ownsUpgrade, network }: FakeDeviceState): void {
    this.purchaseResult = purchaseResult;
    this.isOwned = ownsUpgrade;
    this.isReachable = network !== 'offline';
  }
}
