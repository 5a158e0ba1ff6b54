import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type RefObject } from 'react';

import type { StoredStep } from '../../core/scenario/ScenarioStore';

/**
 * Returns a ref for the list. When the step with `stepKey` moves by one position, the list scrolls by
 * one row, so that the step's buttons stay under the finger and keep the keyboard focus.
 */
export function useFollowMovedStep(
  steps: readonly StoredStep[],
  stepKey: number | null,
): RefObject<FlashListRef<StoredStep> | null> {
  const listRef = useRef<FlashListRef<StoredStep>>(null);
  const index = steps.findIndex((step) => step.key === stepKey);
  const previousRef = useRef({ stepKey, index });

  useLayoutEffect(() => {
    const list = listRef.current;
    const previous = previousRef.current;
    previousRef.current = { stepKey, index };
    const direction = index - previous.index;
    if (!list || stepKey !== previous.stepKey || index === -1 || Math.abs(direction) !== 1) return;

    // The layout may predate the swap. Either way the neighbor is the shorter, collapsed row.
    const rowHeight = Math.min(
      ...[index, previous.index].map((rowIndex) => list.getLayout(rowIndex)?.height ?? 0),
    );
    const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + direction * rowHeight);
    list.scrollToOffset({ offset, animated: false });
  }, [index, stepKey]);

  return listRef;
}
