import { when } from 'mobx';

import { AppStartup } from '../../src/core/AppStartup';
import type { LabClient } from '../client/LabClient';
import { runDemo } from '../demo/runDemo';
import type { DemoRole } from '../protocol';
import { DEVICE_PROFILES } from '../system/deviceKinds';
import { createLabPlatform } from './createLabPlatform';
import type { DeviceIdentity } from './deviceIdentity';
import { isolateFrameHistory } from './isolateFrameHistory';

async function runDemoAfterStartup(startup: AppStartup, role: DemoRole): Promise<void> {
  await when(() => startup.state.phase !== 'loading');
  if (startup.state.phase !== 'ready') return;
  const { services } = startup.state;
  await runDemo(services, role).catch((error: unknown) => services.notices.showError(error));
}

/** Starts the real app on a lab device. */
export function startDevice(lab: LabClient, identity: DeviceIdentity): AppStartup {
  if (window.frameElement) isolateFrameHistory();
  document.body.classList.toggle('mobile-device', DEVICE_PROFILES[identity.kind].isMobile);
  const startup = new AppStartup((onLocked) => createLabPlatform(lab, identity, onLocked));
  lab.onDeviceEvent(identity.name, 'demo', ({ role }) => void runDemoAfterStartup(startup, role));
  return startup;
}
