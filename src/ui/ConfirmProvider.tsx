import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface ConfirmOptions {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly destructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  readonly resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks a question in a dialog, and resolves with the answer. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return confirm;
}

export function ConfirmProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function resolveRequest(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          onClose={() => resolveRequest(false)}
          actions={
            <>
              <Button
                label={request.cancelLabel ?? 'Cancel'}
                onPress={() => resolveRequest(false)}
              />
              <Button
                label={request.confirmLabel}
                variant={request.destructive ? 'destructive' : 'primary'}
                onPress={() => resolveRequest(true)}
              />
            </>
          }
        >
          <Text color="textSecondary">{request.message}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
