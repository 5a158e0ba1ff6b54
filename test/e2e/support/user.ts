import { expect, type Locator } from '@playwright/test';

const MAX_TAB_COUNT = 200;
const SPACE_ACTIVATED = '[role=switch], [role=checkbox], [role=radio], input';

export interface User {
  /** Presses a button, tab, switch, checkbox or radio button. */
  activate(control: Locator): Promise<void>;
  /** Replaces the text of a field. */
  type(field: Locator, text: string): Promise<void>;
  setSlider(slider: Locator, value: number): Promise<void>;
}

/** Presses Tab or Shift+Tab, whichever leads towards `control`, until it has the focus. */
async function tabTo(control: Locator) {
  await expect(control).toBeVisible();
  await expect(control).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    const key = await control.evaluate((element) => {
      const { activeElement } = element.ownerDocument;
      if (activeElement === element) return null;
      const position = activeElement.compareDocumentPosition(element);
      return position & Node.DOCUMENT_POSITION_PRECEDING ? 'Shift+Tab' : 'Tab';
    });
    if (key === null) return;
    await control.page().keyboard.press(key);
  }
  throw new Error(`${control} has no focus after ${MAX_TAB_COUNT} presses of Tab`);
}

/** Presses an arrow key once for each step between the focused slider's value and `value`. */
async function stepSlider(slider: Locator, value: number) {
  const step = Number(await slider.getAttribute('step'));
  const stepCount = Math.round((value - Number(await slider.inputValue())) / step);
  for (let index = 0; index < Math.abs(stepCount); index++) {
    await slider.press(stepCount > 0 ? 'ArrowRight' : 'ArrowLeft');
  }
  await expect(slider).toHaveValue(String(value));
}

export const pointerUser: User = {
  activate: (control) => control.click(),
  type: (field, text) => field.fill(text),
  setSlider: (slider, value) => slider.fill(String(value)),
};

/**
 * Reaches each control with Tab, and then sends the key to that control and not to the page: a
 * dialog that has just closed can still move the focus in between.
 */
export const keyboardUser: User = {
  async activate(control) {
    await tabTo(control);
    const usesSpace = await control.evaluate(
      (element, selector) => element.matches(selector),
      SPACE_ACTIVATED,
    );
    await control.press(usesSpace ? 'Space' : 'Enter');
  },

  async type(field, text) {
    await tabTo(field);
    await field.press('ControlOrMeta+A');
    await (text === '' ? field.press('Delete') : field.page().keyboard.insertText(text));
  },

  async setSlider(slider, value) {
    await tabTo(slider);
    await stepSlider(slider, value);
  },
};
