interface LayoutFault {
  readonly kind: 'clipped' | 'overlapping' | 'unreachable' | 'too-small';
  readonly name: string;
}

/**
 * Runs in the page, so it uses nothing outside its own body. It checks each text, icon and
 * control of the open dialog, or else of the screen.
 */
export function findLayoutFaults(): LayoutFault[] {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1;
  const CONTROLS =
    'button, input, textarea, [role=switch], [role=checkbox], [role=radio], [role=tab]';
  const root = document.querySelector('[role=dialog]') ?? document.body;
  const faults: LayoutFault[] = [];

  const addFault = (kind, element) =>
    faults.push({ kind, name: element.ariaLabel ?? (element.textContent || element.tagName) });
  const isScroller = (element) => getComputedStyle(element).overflowY === 'auto';
  const listVisible = (selector) =>
    [...root.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const listAncestors = ({ parentElement }) =>
    parentElement ? [parentElement, ...listAncestors(parentElement)] : [];

  /** One box per word and line. Its height is the font size, since fallback fonts report more. */
  function listWordBoxes(element) {
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    return textNodes.flatMap((node) =>
      [...node.data.matchAll(/\S+/g)].flatMap((word) => {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return [...range.getClientRects()].map(
          ({ x, y, width, height }) => new DOMRect(x, y + (height - fontSize) / 2, width, fontSize),
        );
      }),
    );
  }

  /** Vertically, a box need only lie within the scrollable content of its nearest scroller. */
  function isClipped(box: DOMRect, containers: Element[]) {
    for (const container of containers) {
      const isBoundary =
        getComputedStyle(container).overflow !== 'visible' || container.matches(CONTROLS);
      if (!isBoundary) continue;
      const { left, right, y, height } = container.getBoundingClientRect();
      const top = y - container.scrollTop;
      const bottom = top + (isScroller(container) ? container.scrollHeight : height);
      const overflow = Math.max(
        left - box.left,
        box.right - right,
        top - box.top,
        box.bottom - bottom,
      );
      if (overflow > TOLERANCE) return true;
      if (isScroller(container))
        return isClipped(container.getBoundingClientRect(), listAncestors(container));
    }
    return false;
  }

  function areOverlapping(first: DOMRect, second: DOMRect) {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width > TOLERANCE && height > TOLERANCE;
  }

  function checkTextAndIcons() {
    const items = listVisible(':not(textarea, svg *)').flatMap((element) => {
      const boxes = element.matches('svg.lucide')
        ? [element.getBoundingClientRect()]
        : listWordBoxes(element);
      if (boxes.length === 0) return [];
      const containers = [element, ...listAncestors(element)];
      return boxes.map((box) => ({
        element,
        box,
        containers,
        scroller: containers.find(isScroller),
      }));
    });
    for (const [index, { element, box, containers, scroller }] of items.entries()) {
      if (isClipped(box, containers)) addFault('clipped', element);
      for (const other of items.slice(index + 1)) {
        if (
          other.element !== element &&
          other.scroller === scroller &&
          areOverlapping(box, other.box)
        ) {
          addFault('overlapping', other.element);
        }
      }
    }
  }

  /** Scrolls as a user can, which `scrollIntoView` exceeds: it also moves hidden overflow. */
  function isReachable(control: Element) {
    const getCenter = (element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    };
    const scroller = listAncestors(control).find(isScroller);
    const initialOffset = scroller?.scrollTop;
    if (scroller) scroller.scrollTop += getCenter(control).y - getCenter(scroller).y;
    const { x, y } = getCenter(control);
    const isHit = control.contains(document.elementFromPoint(x, y));
    if (scroller) scroller.scrollTop = initialOffset;
    return isHit && (!scroller || scroller.clientHeight >= MIN_TARGET_SIZE);
  }

  function checkControls() {
    for (const control of listVisible(CONTROLS)) {
      const box = control.getBoundingClientRect();
      if (Math.round(Math.min(box.width, box.height)) < MIN_TARGET_SIZE)
        addFault('too-small', control);
      if (isClipped(box, listAncestors(control))) addFault('clipped', control);
      if (!control.matches(':disabled') && !isReachable(control)) addFault('unreachable', control);
    }
  }

  checkTextAndIcons();
  checkControls();
  return faults;
}
