import { observer } from 'mobx-react-lite';
import { createContext, useContext, type ReactNode } from 'react';

import { Button, Dialog, Text } from '../../src/ui';
import type { LabClient } from './LabClient';
import { LabTheme } from './LabTheme';

const LabContext = createContext<LabClient | null>(null);

export function useLab(): LabClient {
  const lab = useContext(LabContext);
  if (!lab) throw new Error('useLab must be called inside a LabProvider');
  return lab;
}

interface Props {
  readonly lab: LabClient;
  readonly children: ReactNode;
}

export const LabProvider = observer(function LabProvider({ lab, children }: Props): ReactNode {
  return (
    <LabTheme>
      <LabContext value={lab}>{children}</LabContext>
      <Dialog
        visible={!lab.isConnected && !window.frameElement}
        title="The lab has stopped"
        onClose={() => location.reload()}
        actions={<Button label="Reload" variant="primary" onPress={() => location.reload()} />}
      >
        <Text>Run “npm run dev” again, then reload this page.</Text>
      </Dialog>
    </LabTheme>
  );
});
