import { createContext, type ReactNode } from 'react';

import { Row } from './Flex';
import { useIsCompact } from './layout';

export const IsIconOnlyContext = createContext(false);

interface Props {
  readonly gap?: 'none' | 'sm';
  readonly children: ReactNode;
}

/** A row of buttons that does not scroll away. Where text is too large for it, they show only icons. */
export function Toolbar({ gap, children }: Props): ReactNode {
  return (
    <IsIconOnlyContext value={useIsCompact()}>
      <Row wrap gap={gap}>
        {children}
      </Row>
    </IsIconOnlyContext>
  );
}
