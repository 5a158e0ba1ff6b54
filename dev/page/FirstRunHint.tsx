import { useState, type ReactNode } from 'react';

import { Banner } from '../../src/ui';

const STORAGE_KEY = 'lab-hint-dismissed';

export function FirstRunHint(): ReactNode {
  const [isDismissed, setIsDismissed] = useState(() => localStorage.getItem(STORAGE_KEY) !== null);
  if (isDismissed) return null;
  return (
    <Banner
      title="The real app, on simulated air"
      detail="Broadcast a beacon on one phone and scan on the other. Then drag them across the floor."
      onDismiss={() => {
        localStorage.setItem(STORAGE_KEY, 'true');
        setIsDismissed(true);
      }}
    />
  );
}
