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

const ARROW_KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** For a radio group or a tab list: an arrow key focuses and selects the adjacent option. */
export const ARROW_KEY_PROPS: DOMAttributes<Element> = {
  onKeyDown(event) {
    const step = ARROW_KEY_STEPS[event.key];
    if (!step || event.altKey || event.metaKey) return;
    event.preventDefault();
    const options = Array.from(
      event.currentTarget.querySelectorAll<HTMLElement>('[role=radio], [role=tab]'),
    );
    const nextOption = options.at(
      (options.indexOf(event.target as HTMLElement) + step) % options.length,
    );
    nextOption?.focus();
    nextOption?.click();
  },
};

/** Not `onSubmitEditing`: react-native-web calls that for a multiline input only if it also blurs. */
export function createEnterKeyProps(onSubmit: () => void): DOMAttributes<Element> {
  return {
    onKeyPress(event) {
      if (event.key !== 'Enter' || event.nativeEvent.isComposing) return;
      event.preventDefault();
      onSubmit();
    },
  };
}
