import assert from 'node:assert/strict';
import { eventually } from './eventually.js';
import { describeScreen, findControl, findShown } from './find.js';

const SCROLL_AFTER_MS = 700;

/**
 * What a user does, written once. `screen` is the platform's part: `read`, `press`, `type`,
 * `select` and `scroll`. Every action waits until it can be done.
 */
export const userActions = (screen) => {
  const attempt = async (step) => {
    // Made before the first wait, so that its stack leads to the journey's line.
    const failure = new Error();
    let elements = [];
    try {
      return await eventually(async (waitedMs) => {
        // Long lists draw a row only once it is scrolled to.
        if (waitedMs > SCROLL_AFTER_MS) await screen.scroll();
        elements = await screen.read();
        return step(elements);
      });
    } catch (error) {
      const message = `${error.message}\nOn screen: ${describeScreen(elements)}`;
      throw Object.assign(failure, { message, stack: `${message}\n${failure.stack}` });
    }
  };

  const withControl = (kinds, name, where, action) =>
    attempt((elements) => {
      const control = findControl(elements, kinds, name, where);
      assert(!control.disabled, `"${name}" is disabled`);
      return action(control);
    });

  const press = (name, where) => withControl(['button'], name, where, screen.press);
  const type = (label, text, where) =>
    withControl(['input'], label, where, (input) => screen.type(input, String(text)));

  return {
    press,
    type,

    /** Picks from a drop-down list, or from the sheet that a long list opens. */
    choose: async (label, option, where) => {
      const opensSheet = await withControl(['select', 'button'], label, where, async (control) => {
        await (control.kind === 'select' ? screen.select(control, option) : screen.press(control));
        return control.kind === 'button';
      });
      if (opensSheet) await press(option);
    },

    see: (text, where) =>
      attempt((elements) => {
        assert(findShown(elements, text, where).length > 0, `"${text}" is not shown`);
      }),

    /** Waits until the text is gone. `see` something first, or a blank screen will do. */
    notSee: async (text, where) =>
      eventually(async () => {
        const elements = await screen.read();
        assert(elements.length > 0, 'The screen is blank');
        const found = findShown(elements, text, where);
        assert(found.length === 0, `"${text}" is still shown: ${describeScreen(found)}`);
      }),

    /** An input's text, a list's chosen label, or whether a choice is ticked. */
    valueOf: (label, where) =>
      attempt((elements) => {
        const holders = elements.filter(
          ({ kind, checked }) => kind !== 'button' || checked !== undefined,
        );
        const { value, checked } = findControl(
          holders,
          ['input', 'select', 'button'],
          label,
          where,
        );
        return checked ?? value;
      }),

    isEnabled: (name, where) =>
      attempt((elements) => !findControl(elements, ['button', 'input'], name, where).disabled),

    /** Every piece of text on the screen, in reading order. */
    texts: async () =>
      (await screen.read()).filter(({ kind }) => kind === 'text').map(({ texts }) => texts[0]),

    /** For controls that need a platform's own handling: calls `action` with the named one. */
    withControl,
  };
};
