import { Slot } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmProvider } from '../../ui';
import { LinkConfirmationDialog } from '../links/LinkConfirmationDialog';

export function RootLayout(): ReactNode {
  return (
    <ConfirmProvider>
      <Slot />
      <LinkConfirmationDialog />
    </ConfirmProvider>
  );
}
