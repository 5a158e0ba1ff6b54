import { showReplacedNotice } from '../broadcast/BroadcastCommands';
import type { CoreServices } from '../createCoreServices';
import { createErrorEvent } from '../log/LogEvent';
import { createMissedStepError, describeStepStart } from './describe';
import type { PlaybackEvent } from './Playback';

/** Writes an event of the player to the session log, or shows it as a notice. */
export function reportPlaybackEvent(event: PlaybackEvent, { log, notices }: CoreServices): void {
  switch (event.type) {
    case 'step-started': {
      const { beacon } = event.scheduled.step;
      return log.addEvent({
        type: 'scenario_step',
        uuid: beacon?.proximityUuid,
        major: beacon?.major,
        minor: beacon?.minor,
        message: `${event.scenario.name} · ${describeStepStart(event)}`,
      });
    }
    case 'steps-missed': {
      const error = createMissedStepError(event.firstMissed);
      log.addEvent(createErrorEvent(error));
      return notices.showError(error);
    }
    case 'interrupted':
      return log.addEvent({
        type: 'scenario_step',
        message: `${event.scenario.name} · Paused. ${event.reason}`,
      });
    case 'broadcast-replaced':
      return showReplacedNotice(notices, event.broadcast);
    case 'failed':
      return notices.showError(event.error);
    case 'ended': {
      const { name } = event.scenario;
      if (event.outcome === 'finished') notices.showInfo(`“${name}” has finished`);
      if (event.outcome === 'replaced') {
        notices.showInfo(`“${name}” was stopped`, 'Turning on a beacon ends the scenario.');
      }
    }
  }
}
