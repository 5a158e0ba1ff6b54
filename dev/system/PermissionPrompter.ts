import { action, makeObservable, observableRef, when } from 'mobx';

import type { Activity } from '../../src/core/radio/Radio';
import type { DeviceSettings } from './deviceSettings';

export type PromptId = 'bluetooth' | 'location' | 'always-location' | 'notifications';

type SettingsChange = Partial<DeviceSettings>;

const ANSWERS: Record<PromptId, { allowed: SettingsChange; denied: SettingsChange }> = {
  bluetooth: {
    allowed: { bluetoothPermission: 'granted' },
    denied: { bluetoothPermission: 'denied' },
  },
  location: {
    allowed: { locationPermission: 'when-in-use' },
    denied: { locationPermission: 'denied' },
  },
  'always-location': { allowed: { locationPermission: 'always' }, denied: {} },
  notifications: {
    allowed: { notificationPermission: 'granted' },
    denied: { notificationPermission: 'denied' },
  },
};

interface SettingsOwner {
  readonly settings: DeviceSettings;
  updateSettings(change: SettingsChange): void;
}

/** The system's permission prompts. Each is shown once, and a refusal ends the sequence. */
export class PermissionPrompter {
  openPromptId: PromptId | null = null;
  private readonly device: SettingsOwner;
  private hasOfferedAlwaysLocation = false;

  constructor(device: SettingsOwner) {
    this.device = device;
    makeObservable<this, 'openPrompt'>(this, {
      openPromptId: observableRef,
      openPrompt: action,
      answerPrompt: action,
    });
  }

  /** Resolves when the user has answered every prompt that `activity` needs. */
  async requestAccess(activity: Activity): Promise<void> {
    const promptId = this.findNeededPrompt(activity);
    if (!promptId) return;
    this.openPrompt(promptId);
    await when(() => this.openPromptId === null);
    await this.requestAccess(activity);
  }

  answerPrompt(promptId: PromptId, isAllowed: boolean): void {
    // The second event of a double click must not answer the next prompt.
    if (promptId !== this.openPromptId) return;
    if (promptId === 'always-location') this.hasOfferedAlwaysLocation = true;
    this.openPromptId = null;
    this.device.updateSettings(ANSWERS[promptId][isAllowed ? 'allowed' : 'denied']);
  }

  /** Closes the open prompt if its permission has been decided in the settings. */
  closeObsoletePrompt(): void {
    if (this.openPromptId !== this.findNeededPrompt('monitor')) this.openPromptId = null;
  }

  private openPrompt(promptId: PromptId): void {
    this.openPromptId = promptId;
  }

  private findNeededPrompt(activity: Activity): PromptId | null {
    const { bluetoothPermission, locationPermission, notificationPermission } =
      this.device.settings;
    if (bluetoothPermission === 'undetermined') return 'bluetooth';
    if (activity === 'broadcast' || bluetoothPermission === 'denied') return null;

    if (locationPermission === 'undetermined') return 'location';
    if (activity === 'scan' || locationPermission === 'denied') return null;

    if (locationPermission === 'when-in-use') {
      return this.hasOfferedAlwaysLocation ? null : 'always-location';
    }
    return notificationPermission === 'undetermined' ? 'notifications' : null;
  }
}
