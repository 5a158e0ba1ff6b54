import { hex } from '@scure/base';
import type { ReactNode } from 'react';

import { annotateAdvertisement } from '../../../core/frames/annotateAdvertisement';
import { Panel, Section, Text } from '../../../ui';
import { FactRow } from './FactRow';

/** Eight bytes to a line, as in a hex dump. */
function formatBytes(bytes: Uint8Array): string {
  const lines =
    hex
      .encode(bytes)
      .toUpperCase()
      .match(/.{1,16}/g) ?? [];
  return lines.map((line) => line.replace(/..(?!$)/g, '$& ')).join('\n');
}

/** The bytes of the latest packet, field by field. */
export function FrameFields({ data }: { readonly data: Uint8Array | null }): ReactNode {
  return (
    <Section title="Frame">
      {data ? (
        <Panel>
          {annotateAdvertisement(data).map(({ name, value, bytes }, index) => (
            <FactRow key={index} name={name} value={formatBytes(bytes)} meaning={value} />
          ))}
        </Panel>
      ) : (
        <Panel padded>
          <Text color="textSecondary">
            This system keeps an iBeacon’s bytes from apps. An Android phone or a computer shows
            them.
          </Text>
        </Panel>
      )}
    </Section>
  );
}
