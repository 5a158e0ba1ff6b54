import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Finding } from '../../../core/scan/diagnoseScan';
import { Button, ListRow, Panel, SPACE, Text } from '../../../ui';
import { openPermissionScreen, useCommand } from '../../shell/useCommand';
import { useServices } from '../../shell/useServices';
import { useStartScan } from '../useStartScan';
import { describeFinding } from './describeFinding';

function RemedyButton({ finding }: { readonly finding: Finding }): ReactNode {
  const { scanner } = useServices();
  const runCommand = useCommand();
  const startScan = useStartScan();
  const renderButton = (label: string, command: () => unknown): ReactNode => (
    <Button label={label} onPress={() => runCommand(command)} style={styles.remedy} />
  );

  switch (finding.kind) {
    case 'blocked':
      return renderButton('Show how to fix it', () => openPermissionScreen('scan'));
    case 'not-scanning':
      return renderButton('Scan now', startScan);
    case 'other-uuids':
      return renderButton('Scan everything nearby', () => scanner.startScan([]));
    case 'reversed-uuid':
      return renderButton('Scan the reversed UUID', () => {
        const otherUuids = scanner.targetUuids.filter((uuid) => uuid !== finding.targetUuid);
        return scanner.startScan([...otherUuids, finding.heardUuid]);
      });
    default:
      return null;
  }
}

export function FindingList({ findings }: { readonly findings: readonly Finding[] }): ReactNode {
  return (
    <Panel>
      {findings.map((finding) => {
        const { title, detail, uuids = [] } = describeFinding(finding);
        const key = finding.kind === 'reversed-uuid' ? finding.heardUuid : finding.kind;
        return (
          <ListRow key={key} title={title} subtitle={detail}>
            {uuids.map((uuid) => (
              <Text key={uuid} variant="monoCaption" selectable>
                {uuid}
              </Text>
            ))}
            <RemedyButton finding={finding} />
          </ListRow>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  remedy: { alignSelf: 'flex-start', marginTop: SPACE.sm },
});
