import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { diagnoseScan } from '../../../core/scan/diagnoseScan';
import { ListRow, Panel, Screen, Section } from '../../../ui';
import { useServices } from '../../shell/useServices';
import { FindingList } from './FindingList';
import { HELP_TITLE } from './HelpButton';

export const HelpScreen = observer(function HelpScreen(): ReactNode {
  const findings = diagnoseScan(useServices());
  return (
    <Screen title={HELP_TITLE} backHref="/scan">
      <Section title="What this device knows">
        {findings.length > 0 ? (
          <FindingList findings={findings} />
        ) : (
          <Panel>
            <ListRow
              title="No fault found here"
              subtitle="Bluetooth is on, access is allowed and packets are arriving."
            />
          </Panel>
        )}
      </Section>
      <Section title="Also check">
        <Panel>
          <ListRow
            title="Use two devices"
            subtitle="A radio does not receive its own broadcast, even one from another app."
          />
          <ListRow
            title="Keep the broadcasting app open"
            subtitle="A phone or tablet stops its broadcast when it is locked or shows another app."
          />
          <ListRow
            title="Move closer, and wait 10 seconds"
            subtitle="Walls, metal and people weaken the signal, and some beacons send only every few seconds."
          />
        </Panel>
      </Section>
    </Screen>
  );
});
