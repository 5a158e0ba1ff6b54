import { useImperativeHandle, useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { MIN_TARGET_SIZE } from '../theme/metrics';

/** What FlashList reads to measure a cell in a browser. */
type Measurable = Pick<Element, 'clientWidth' | 'clientHeight'>;

interface Props extends ViewProps {
  readonly index: number;
  readonly ref: Ref<Measurable>;
}

/**
 * On a hidden screen every element measures 0, so FlashList would find that all rows fit and render
 * them. The result reports the last height that `element` had while it was displayed.
 */
function createMeasurable(element: Element): Measurable {
  let lastHeight = MIN_TARGET_SIZE;
  return {
    get clientWidth() {
      return element.clientWidth;
    },
    get clientHeight() {
      if (element.clientWidth > 0) lastHeight = element.clientHeight;
      return lastHeight;
    },
  };
}

export function ListCell({ index, ref, ...viewProps }: Props): ReactNode {
  const elementRef = useRef<View & HTMLElement>(null);
  useImperativeHandle(ref, () => createMeasurable(elementRef.current as Element), []);

  // Recycling leaves cells out of document order, which Tab and screen readers would follow.
  useLayoutEffect(() => {
    elementRef.current?.parentElement?.style.setProperty('reading-flow', 'source-order');
    elementRef.current?.style.setProperty('reading-order', `${index}`);
  }, [index]);

  return <View ref={elementRef} {...viewProps} />;
}
