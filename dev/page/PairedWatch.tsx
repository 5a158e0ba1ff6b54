import { useEffect, useState, type ReactNode } from 'react';

import type { LabClient } from '../client/LabClient';
import { useLab } from '../client/LabProvider';
import { LabWatch } from '../watch/LabWatch';
import { LabWatchConnection } from '../watch/LabWatchChannel';

// A connection cannot be disposed, so each device name keeps one for the page's lifetime.
const connectionsByName = new Map<string, LabWatchConnection>();

function getConnection(lab: LabClient, name: string): LabWatchConnection {
  const connection =
    connectionsByName.get(name) ?? new LabWatchConnection(lab.createWatchPort(name, 'watch'));
  connectionsByName.set(name, connection);
  return connection;
}

/** The watch of the iPhone called `name`. */
export function PairedWatch({ name }: { readonly name: string }): ReactNode {
  const lab = useLab();
  const [connection] = useState(() => getConnection(lab, name));
  // The next iPhone of this name starts with its watch in reach.
  useEffect(() => () => connection.setReachable(true), [connection]);
  return <LabWatch name={name} connection={connection} />;
}
