import { ownerOf, readOwner } from '../../src/services/outbox.js';

const tokensOf = ({ token, refreshToken }) => ({ token, refreshToken });

/**
 * The app on a shared phone, wired as AccountProvider wires it: an account for the `user` who holds
 * the phone, and the outboxes of everyone else, in each of its `tabs`.
 */
export const createPhone = ({ world: { device }, dice, office, services }) => {
  const { server, users } = office;
  const tokens = new Map(users.map((user) => [user.id, tokensOf(user)]));
  const phone = { user: users[0], tabs: [], everyTab: [], tokens };

  const credentialsOf = (owner) => {
    const { userId } = readOwner(owner);
    const get = () => tokens.get(userId);
    const replace = (old, next) =>
      get()?.refreshToken === old.refreshToken && tokens.set(userId, next);
    return { get, replace };
  };
  const ownerNameOf = ({ id }) => ownerOf({ userId: id, serverUrl: server.url });

  const openTab = () => {
    const except = ownerNameOf(phone.user);
    const app = device.launch(phone.user, credentialsOf(except));
    app.others = services.createOtherOutboxes({ except, device: app.device, credentialsOf });
    app.start();
    app.others.start(users.filter(({ id }) => tokens.get(id)).map(ownerNameOf));
    return app;
  };

  const launch = (count) => {
    phone.tabs = Array.from({ length: count }, openTab);
    // A closed tab still finishes what it had begun.
    phone.everyTab = [...phone.everyTab.filter(({ isAlive }) => isAlive), ...phone.tabs];
  };

  return Object.assign(phone, {
    launch,
    ownerNameOf,
    kill: () => {
      phone.everyTab.forEach((app) => app.kill());
      launch(dice.chance(0.25) ? 2 : 1);
    },
    switchTo: (user) => {
      phone.tabs.forEach((app) => [app, app.others].forEach(({ close }) => close()));
      phone.user = user;
      launch(1);
    },
    signInAgain: () => {
      tokens.set(phone.user.id, tokensOf(phone.user));
      phone.tabs.forEach((app) => app.resume());
    },
    /** The word that a tab's header shows. */
    stateIn: ({ queue, drafts, download, others }) =>
      services.describeSync({
        queue: queue.status(),
        reopenedIds: drafts.reopened.ids(),
        download: download.status(),
        others: others.counts(),
        appFiles: 'stored',
        isExpired: !tokens.get(phone.user.id),
        isOffline: device.isOffline,
      }).state,
  });
};
