import { useFocusEffect } from 'expo-router';
import { reaction } from 'mobx';
import { useCallback, useState } from 'react';

import type { LogEvent } from '../../core/log/LogEvent';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';

const REFRESH_INTERVAL_MS = 200;

interface Snapshot {
  readonly sessionId: string;
  readonly events: readonly LogEvent[];
}

/**
 * Returns a session's events, or null while they load. The current session is followed only while
 * the screen is in view, and a burst of events causes one render.
 */
export function useSessionEvents(sessionId: string): readonly LogEvent[] | null {
  const { log } = useServices();
  const runCommand = useCommand();
  const [snapshot, setSnapshot] = useState<Snapshot | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (sessionId === log.session.id) {
        setSnapshot({ sessionId, events: log.events });
        return reaction(
          () => log.events,
          (events) => setSnapshot({ sessionId, events }),
          { delay: REFRESH_INTERVAL_MS },
        );
      }
      let isCanceled = false;
      runCommand(async () => {
        const events = await log.readEvents(sessionId);
        if (!isCanceled) setSnapshot({ sessionId, events });
      });
      return () => {
        isCanceled = true;
      };
    }, [log, runCommand, sessionId]),
  );

  return snapshot?.sessionId === sessionId ? snapshot.events : null;
}
