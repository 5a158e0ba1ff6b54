import type { ReactNode } from 'react';

import { Column, Row, useIsCompact } from '../../ui';

/** Two fields side by side, or stacked when the text is large. */
export function FieldPair({
  children: [first, second],
}: {
  readonly children: readonly [ReactNode, ReactNode];
}): ReactNode {
  const isCompact = useIsCompact();
  const Container = isCompact ? Column : Row;
  return (
    <Container gap="md" align="stretch">
      <Column fill={!isCompact}>{first}</Column>
      <Column fill={!isCompact}>{second}</Column>
    </Container>
  );
}
