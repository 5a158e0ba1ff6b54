import { createIosDriver } from '../../../src/platform/phone/createIosDriver';
import { PhoneRadio } from '../../../src/platform/phone/PhoneRadio';
import { systemClock as clock } from '../../../src/platform/systemClock';
import { ScriptedModule } from './ScriptedModule';

export class ScriptedIosModule extends ScriptedModule {
  /** As in Core Location, these stay registered through a power cycle. */
  rangedUuids: readonly string[] = [];

  async getBluetoothState() {
    return this.isPowered ? 'on' : 'off';
  }

  async startRanging(uuids: readonly string[]) {
    this.rangedUuids = uuids;
  }

  async stopRanging() {
    this.rangedUuids = [];
  }
}

/** The real iOS adapters over a scripted native module. */
export function createIphone(nativeModule = new ScriptedIosModule()) {
  return {
    nativeModule,
    radio: new PhoneRadio({ nativeModule, driver: createIosDriver(nativeModule), clock }),
    setPowered(isPowered: boolean) {
      nativeModule.setPowered(isPowered);
      nativeModule.emit('onBluetoothStateChange', { state: isPowered ? 'on' : 'off' });
    },
    receiveAdvertisement({ uuid, major, minor }) {
      if (!nativeModule.isPowered || !nativeModule.rangedUuids.includes(uuid)) return;
      const reading = { rssi: -65, accuracyM: 2, proximity: 'near' };
      nativeModule.emit('onRangedBeacon', { uuid, major, minor, ...reading });
    },
    failScan(message: string) {
      nativeModule.emit('onRangingError', { message });
    },
  };
}
