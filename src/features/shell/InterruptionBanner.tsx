import type { ReactNode } from 'react';

import { Banner, Button } from '../../ui';
import { openPermissionScreen, useCommand } from './useCommand';

interface Props {
  readonly activity: 'broadcast' | 'scan';
  readonly title: string;
  readonly detail: string;
  /** Offers Fix instead of Resume. */
  readonly isBlocked: boolean;
  readonly onResume: () => Promise<void>;
  readonly onDismiss: () => void;
}

/** Reports an activity that stopped without the user's request. */
export function InterruptionBanner({
  activity,
  isBlocked,
  onResume,
  ...bannerProps
}: Props): ReactNode {
  const runCommand = useCommand();
  const button = isBlocked ? (
    <Button label="Fix" onPress={() => openPermissionScreen(activity)} />
  ) : (
    <Button
      label="Resume"
      accessibilityLabel={`Resume ${activity}`}
      onPress={() => runCommand(onResume)}
    />
  );
  return <Banner {...bannerProps} tone="warning" actions={button} />;
}
