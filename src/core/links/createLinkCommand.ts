import { DEFAULT_MEASURED_POWER } from '../beacon/fields';
import { getBeaconKey } from '../beacon/identity';
import { describeBroadcast, type Broadcast } from '../broadcast/Broadcaster';
import { UserError } from '../common/errors';
import { formatDbm } from '../common/text';
import type { CoreServices } from '../createCoreServices';
import type { ScanServices } from '../scan/createScanServices';
import { parseTargetUuids } from '../scan/ScanTargets';
import type { ScenarioServices } from '../scenario/createScenarioServices';
import { describeScenario } from '../scenario/describe';
import type { AutomationLink, BroadcastLink } from './automationLink';

export type LinkServices = CoreServices & ScanServices & ScenarioServices;

export interface LinkCommand {
  /** An imperative phrase, such as "Start broadcast". */
  readonly title: string;
  /** What the command acts on, a line each. */
  readonly details?: readonly string[];
  run(): Promise<void>;
}

function createBroadcastCommand(link: BroadcastLink, services: LinkServices): LinkCommand {
  const { broadcastCommands, library } = services;
  const { uuid, major, minor } = link;
  const savedBeacon = library.groups
    .filter((group) => group.proximityUuid === uuid)
    .map((group) => library.findBeaconByPair(group.id, link))
    .find((beacon) => beacon && (link.power ?? beacon.measuredPower) === beacon.measuredPower);
  const measuredPower = link.power ?? savedBeacon?.measuredPower ?? DEFAULT_MEASURED_POWER;
  const broadcast: Broadcast = {
    source: { kind: 'direct', id: getBeaconKey(link) },
    label: savedBeacon?.label ?? link.label ?? 'Beacon',
    beacon: { uuid, major, minor, measuredPower },
  };
  return {
    title: 'Start broadcast',
    details: [`${describeBroadcast(broadcast)} at ${formatDbm(measuredPower)}`, uuid],
    // A saved beacon is started as such, so that its switch and the watch show it as live.
    run: () =>
      savedBeacon
        ? broadcastCommands.startBeacon(savedBeacon.id)
        : broadcastCommands.startBroadcast(broadcast),
  };
}

function createPlayCommand(name: string, services: LinkServices): LinkCommand {
  const scenario = services.scenarioStore.findByName(name);
  if (!scenario) {
    throw new UserError(`This device has no scenario named “${name}”`, {
      detail: 'Import it under Beacons, Scenarios, then open the link again.',
    });
  }
  return {
    title: 'Play scenario',
    details: [scenario.name, describeScenario(scenario)],
    run: () => services.scenarioPlayer.play(scenario.id, scenario),
  };
}

/** Resolves `link` against this device's data. Nothing changes until `run` is called. */
export function createLinkCommand(link: AutomationLink, services: LinkServices): LinkCommand {
  const { broadcaster, broadcastCommands, scanner, scenarioPlayer } = services;
  switch (link.action) {
    case 'broadcast/start':
      return createBroadcastCommand(link, services);
    case 'broadcast/stop':
      return {
        title: 'Stop broadcast',
        async run() {
          // A scenario in a silent step would otherwise go back on the air.
          await scenarioPlayer.stop();
          await broadcaster.stop();
          broadcastCommands.dismissInterruption();
        },
      };
    case 'scan/start': {
      const uuids = link.uuid && parseTargetUuids(link.uuid);
      return { title: 'Start scan', details: uuids, run: () => scanner.startScan(uuids) };
    }
    case 'scan/stop':
      return { title: 'Stop scan', run: () => scanner.stopScan() };
    case 'scenario/start':
      return createPlayCommand(link.name, services);
    case 'scenario/skip':
      return {
        title: 'Skip step',
        async run() {
          if (!scenarioPlayer.playback) throw new UserError('No scenario is playing');
          await scenarioPlayer.skipStep();
        },
      };
    case 'scenario/stop':
      return { title: 'Stop scenario', run: () => scenarioPlayer.stop() };
  }
}
