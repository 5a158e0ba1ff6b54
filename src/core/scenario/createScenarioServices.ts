import type { CoreServices } from '../createCoreServices';
import { StoredValue } from '../storage/StoredValue';
import { receiverSetupSchema, type ReceiverSetup } from './appearAt';
import { reportPlaybackEvent } from './reportPlaybackEvent';
import { ScenarioPlayer } from './ScenarioPlayer';
import { ScenarioStore } from './ScenarioStore';

export interface ScenarioServices {
  readonly scenarioStore: ScenarioStore;
  readonly scenarioPlayer: ScenarioPlayer;
  /** What the user last entered in "Appear at". */
  readonly receiverSetup: StoredValue<ReceiverSetup>;
}

export function createScenarioServices(core: CoreServices): ScenarioServices {
  const scenarioStore = new ScenarioStore(core);
  const scenarioPlayer = new ScenarioPlayer(core);
  const receiverSetup = new StoredValue(core.database, 'receiverSetup', receiverSetupSchema);

  scenarioPlayer.onEvent((event) => reportPlaybackEvent(event, core));
  core.database.onCommit((changes) => {
    const { playback } = scenarioPlayer;
    const isDeleted = playback && changes.scenarios.get(playback.scenarioId) === null;
    if (isDeleted) void scenarioPlayer.stop();
  });
  return { scenarioStore, scenarioPlayer, receiverSetup };
}
