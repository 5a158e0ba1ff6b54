import type { DOMAttributes } from 'react';

type CreateKeyProps = (onKey: (() => void) | undefined) => DOMAttributes<Element>;

/** react-native-web activates only the `button` role with Space. */
export const createSpaceKeyProps: CreateKeyProps = (onKey) => ({
  onKeyDown(event) {
    if (!onKey || event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onKey();
  },
});

/** Acts on key up, as `Modal` does: a dialog opened on key down would close on the same press. */
export const createEscapeKeyProps: CreateKeyProps = (onKey) => ({
  onKeyUp(event) {
    if (!onKey || event.key !== 'Escape') return;
    event.stopPropagation();
    onKey();
  },
});
