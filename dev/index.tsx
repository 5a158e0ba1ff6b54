// The dev entry. By its address, a window is the real app on a lab device, a watch or the lab page.
import '@expo/metro-runtime';
import './scrollbars.css';

import { registerRootComponent } from 'expo';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { describeError } from '../src/core/common/errors';
import { Root } from '../src/Root';
import { Column, EmptyState, Text } from '../src/ui';
import { LabClient } from './client/LabClient';
import { LabProvider } from './client/LabProvider';
import { LabTheme } from './client/LabTheme';
import { resolveDeviceIdentity } from './device/deviceIdentity';
import { startDevice } from './device/startDevice';
import { SystemLayer } from './device/SystemLayer';
import { LabPage } from './page/LabPage';
import { PairedWatch } from './page/PairedWatch';

function createContent(lab: LabClient): ReactNode {
  const identity = resolveDeviceIdentity();
  if (identity) {
    return (
      <>
        <Root startup={startDevice(lab, identity)} />
        <SystemLayer name={identity.name} />
      </>
    );
  }
  const phoneName = new URLSearchParams(location.search).get('watch');
  if (phoneName === null) return <LabPage />;
  return (
    <Column role="main" fill align="center" justify="center">
      <Text variant="heading" headingLevel={1}>
        Watch of {phoneName}
      </Text>
      <PairedWatch name={phoneName} />
    </Column>
  );
}

async function createPage(): Promise<ReactNode> {
  try {
    const lab = await LabClient.connect();
    return <LabProvider lab={lab}>{createContent(lab)}</LabProvider>;
  } catch (error) {
    return (
      <LabTheme>
        <EmptyState
          icon={CircleAlert}
          title="Could not open this page"
          description={describeError(error)}
        />
      </LabTheme>
    );
  }
}

void createPage().then((page) => registerRootComponent(() => page));
