import { cutConnections, phone } from './phone';

const TIMERS = ['setTimeout', 'setInterval'];

/** Lets all timers that are set from now on be cancelled together, by the returned function. */
const ownTimers = () => {
  const timers = [];
  const restorers = TIMERS.map((name) => {
    const original = globalThis[name];
    globalThis[name] = (...args) => {
      const timer = original(...args);
      timers.push(timer);
      return timer;
    };
    return () => {
      globalThis[name] = original;
    };
  });
  return () => {
    restorers.forEach((restore) => restore());
    timers.forEach((timer) => clearTimeout(timer));
  };
};

/** Starts the app from nothing but the phone's storage and files. */
export const startApp = async () => {
  jest.resetModules();
  phone.processId = Symbol('running');
  const cancelTimers = ownTimers();
  // The app updates when the network answers, not only inside a test's steps.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  const { act, fireEvent, renderAsync } = require('@testing-library/react-native/pure');
  const { createElement } = require('react');
  const { emit } = require('./nativeEvents');
  const view = await renderAsync(createElement(jest.requireActual('../../../App').default));

  return {
    root: () => view.UNSAFE_root,
    fire: async (...event) => {
      try {
        // The handler's own promise is not awaited: it may be waiting for the next press.
        await act(async () => {
          fireEvent(...event);
        });
      } catch (error) {
        // The app has crashed, so the step must not be tried again.
        phone.problems.push(error.stack);
      }
    },
    emit,
    /** As the system does it: with no chance to save anything. */
    kill: async () => {
      phone.processId = Symbol('killed');
      cutConnections();
      await view.unmountAsync();
      cancelTimers();
    },
  };
};
