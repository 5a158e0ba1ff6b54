import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef } from 'react';

import { useConfirm } from './ConfirmProvider';
import { confirmBeforeUnload, interceptBrowserBack } from './host/appWindow';

/**
 * Asks before the screen closes with unsaved changes. Returns `allowLeave`, which the editor calls
 * after it has saved or deleted, before it navigates.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaveAllowed = useRef(false);

  useEffect(() => (hasUnsavedChanges ? confirmBeforeUnload() : undefined), [hasUnsavedChanges]);
  useFocusEffect(
    useCallback(
      () => (hasUnsavedChanges ? interceptBrowserBack(navigation.goBack) : undefined),
      [hasUnsavedChanges, navigation],
    ),
  );
  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeaveAllowed.current) return navigation.dispatch(action);
    void confirm({
      title: 'Discard changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });

  return useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
}
