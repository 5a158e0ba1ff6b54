import { hex } from '@scure/base';
import type { ReactNode } from 'react';

import { annotateAdvertisement } from '../../../core/frames/annotateAdvertisement';
import { Panel, Section, Text } from '../../../ui';
import { FactRow } from './FactRow';

function formatBytes(bytes: Uint8Array): string {
  return hex
    .encode(bytes)
    .toUpperCase()
    .replace(/..(?!$)/g, '$& ');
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
