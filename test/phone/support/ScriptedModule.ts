import { EventEmitter } from 'node:events';

export function createNativeError(code: string, message = `native message of ${code}`) {
  return Object.assign(new Error(message), { code });
}

export const UNDETERMINED_PERMISSIONS = {
  bluetooth: 'undetermined',
  location: 'undetermined',
  isLocationPrecise: false,
  isLocationServiceOn: true,
  notifications: 'undetermined',
};

/** The part of the native module that both platforms share, as modules/beacon declares it. */
export class ScriptedModule {
  permissions = {
    bluetooth: 'granted',
    location: 'always',
    isLocationPrecise: true,
    isLocationServiceOn: true,
    notifications: 'granted',
  };
  /** The change that the user's answer to each prompt makes. */
  readonly answers: Record<string, object> = {
    bluetooth: { bluetooth: 'granted' },
    location: { location: 'when-in-use', isLocationPrecise: true },
    backgroundLocation: { location: 'always' },
    notifications: { notifications: 'granted' },
  };
  readonly prompts: string[] = [];
  isPowered = true;
  /** The argument of the `startAdvertising` call that is in effect. */
  advertisement = null;
  /** Stands for the system's callback. Tests replace it to delay or fail a start. */
  confirmAdvertising = (): Promise<void> => Promise.resolve();

  private readonly events = new EventEmitter();

  addListener(name: string, listener) {
    this.events.on(name, listener);
    return { remove: () => void this.events.off(name, listener) };
  }

  emit(name: string, body = {}) {
    this.events.emit(name, body);
  }

  async getPermissions() {
    return this.permissions;
  }

  async requestPermission(permission: string) {
    this.prompts.push(permission);
    this.permissions = { ...this.permissions, ...this.answers[permission] };
  }

  async startAdvertising(advertisement) {
    if (!this.isPowered) throw createNativeError('ERR_BLUETOOTH_OFF');
    await this.confirmAdvertising();
    this.advertisement = advertisement;
  }

  async stopAdvertising() {
    this.advertisement = null;
  }

  setPowered(isPowered: boolean) {
    this.isPowered = isPowered;
    if (!isPowered) this.advertisement = null;
  }
}
