import { readdirSync } from 'node:fs';
import { setTimeout as nextTick } from 'node:timers/promises';
import { signIn } from '../journey/signIn';
import { userActions } from '../journey/userActions';
import { startApp } from './appProcess';
import { SCREEN } from './nativeModules/DeviceInfo';
import { phone } from './phone';
import { readTree } from './readTree';

const ROW_HEIGHT = 56;
// Tall enough for a list to draw all its rows, which stands in for scrolling through them.
const LIST_HEIGHT = 100_000;

const controls = readdirSync(`${__dirname}/controls`).map(
  (file) => jest.requireActual(`./controls/${file}`).default,
);

const screenOf = (running) => {
  const measured = new WeakSet();
  const read = () => readTree(running().root());

  /** Jest draws nothing, so views are told a size: some wait for one before they show anything. */
  const measure = (isWanted, height) =>
    read()
      .map(({ node }) => node)
      .filter((node) => isWanted(node) && node.props.onLayout && !measured.has(node))
      .forEach((node) => {
        measured.add(node);
        const layout = { x: 0, y: 0, width: SCREEN.width, height };
        node.props.onLayout({ nativeEvent: { layout }, persist: () => {} });
        node.props.onContentSizeChange?.(SCREEN.width, height);
      });
  const isList = ({ type }) => type === 'RCTScrollView';

  return {
    read: async () => read(),
    scroll: async () => {
      measure((node) => !isList(node), ROW_HEIGHT);
      measure(isList, LIST_HEIGHT);
    },
    press: ({ node }) =>
      running().fire(node, 'press', { nativeEvent: {}, preventDefault: () => {} }),
    type: async ({ node }, text) => {
      const typing = running()
        .root()
        .findAll((other) => other === phone.focusedInput)[0];
      if (typing && typing !== node) await running().fire(typing, 'blur', { nativeEvent: {} });
      phone.focusedInput = node;
      await running().fire(node, 'focus', { nativeEvent: {} });
      await running().fire(node, 'changeText', text.slice(0, node.props.maxLength));
    },
    select: async ({ node }, label) => {
      const position = node.props.items.findIndex((item) => item.label === label);
      if (position < 0) throw new Error(`The list has no "${label}"`);
      await running().fire(node, 'select', { nativeEvent: { position } });
    },
  };
};

/** The journey's `app` on the Android platform files. */
export const driveApp = () => {
  let current;
  const running = () => current;
  const close = async () => {
    await current?.kill();
    current = undefined;
  };
  const start = async (initialUrl) => {
    await close();
    phone.initialUrl = initialUrl;
    current = await startApp();
  };

  const app = {
    ...userActions(screenOf(running)),
    platform: 'phone',
    phone,
    close,
    isOpen: () => Boolean(current),
    /** Follows an app link, which starts the app only if it is not running. */
    open: async (path) => {
      const url = path ? `fieldframe://app/${path}` : null;
      await (current && url ? current.emit('url', { url }) : start(url));
    },
    /** Unlike `close`, this lets redux-persist, which takes a timer tick per slice, finish first. */
    restart: async () => {
      for (let tick = 0; tick < 5; tick += 1) await nextTick(1);
      await start(null);
    },
    back: async () => {
      const [top] = readTree(current.root());
      if (top.node.type === 'Modal') await current.fire(top.node, 'requestClose');
      else current.emit('hardwareBackPress');
    },
    signIn: (person, path) => signIn(app, person, path),
    screenshot: async () => {},
  };
  controls.forEach((control) => Object.assign(app, control({ app, running })));
  return app;
};
