const PERMISSION_NAMES = {
  location: 'geolocation',
  camera: 'camera',
  notifications: 'notifications',
};

/** Runs in the page. No script can press the browser's own prompt, so its answer is set first. */
const showPushPrompt = () => {
  const request = Notification.requestPermission.bind(Notification);
  Notification.requestPermission = async () => {
    if (!navigator.userActivation.isActive) return 'default';
    await window.answerPrompt();
    return request();
  };
};

/** Every permission starts granted, and the camera starts with no photo to take. */
export default async ({ app, page, url }) => {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send('Target.getTargetInfo');
  // Playwright can grant a permission, but not refuse it as a user does.
  const setPermission = (name, setting) =>
    session.send('Browser.setPermission', {
      permission: { name: PERMISSION_NAMES[name] },
      setting,
      origin: url,
      browserContextId: targetInfo.browserContextId,
    });
  await Promise.all(Object.keys(PERMISSION_NAMES).map((name) => setPermission(name, 'granted')));

  const photos = [];
  // Listening from the start, since a dialog that opens before Chromium knows of a listener is cancelled.
  page.on('filechooser', (chooser) => photos.length > 0 && chooser.setFiles(photos.shift()));

  return {
    allow: (name) => setPermission(name, 'granted'),
    deny: (name) => setPermission(name, 'denied'),
    /** Leaves notifications undecided until the app asks after a click, as browsers require. */
    answerPushPrompt: async (setting) => {
      await setPermission('notifications', 'prompt');
      await page.exposeFunction('answerPrompt', () => setPermission('notifications', setting));
      await page.addInitScript(showPushPrompt);
    },
    setLocation: ({ lat, lng, accuracyM }) =>
      page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: accuracyM }),
    /** Each later use of the camera takes the next of these files. */
    supplyPhotos: async (...files) => {
      photos.push(...files);
    },
    pickDate: app.type,
  };
};
