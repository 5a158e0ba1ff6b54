import type { CoreServices } from '../createCoreServices';
import { reportPlaybackEvent } from './reportPlaybackEvent';
import { ScenarioPlayer } from './ScenarioPlayer';
import { ScenarioStore } from './ScenarioStore';

export interface ScenarioServices {
  readonly scenarioStore: ScenarioStore;
  readonly scenarioPlayer: ScenarioPlayer;
}

export function createScenarioServices(core: CoreServices): ScenarioServices {
  const scenarioStore = new ScenarioStore(core);
  const scenarioPlayer = new ScenarioPlayer(core);

  scenarioPlayer.onEvent((event) => reportPlaybackEvent(event, core));
  core.database.onCommit((changes) => {
    const { playback } = scenarioPlayer;
    const isDeleted = playback && changes.scenarios.get(playback.scenarioId) === null;
    if (isDeleted) void scenarioPlayer.stop();
  });
  return { scenarioStore, scenarioPlayer };
}
