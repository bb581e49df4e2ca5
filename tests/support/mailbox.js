import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { eventually } from './journey/eventually.js';

const fromQuotedPrintable = (body) =>
  decodeURIComponent(body.replaceAll('=\r\n', '').replaceAll('%', '%25').replaceAll('=', '%'));

const DECODERS = {
  '7bit': (body) => body,
  base64: (body) => Buffer.from(body, 'base64').toString(),
  'quoted-printable': fromQuotedPrintable,
};

const readMessage = (raw, { rcptTo }) => {
  const split = raw.indexOf('\r\n\r\n');
  const headers = raw.slice(0, split);
  const body = DECODERS[/^Content-Transfer-Encoding: (\S+)/m.exec(headers)[1]](raw.slice(split));
  const to = rcptTo.map(({ address }) => address);
  return { to, headers, body, link: /^http\S+/m.exec(body)[0] };
};

/** A real SMTP server on loopback. It refuses any address that starts with "unknown". */
export const startMailbox = async () => {
  const messages = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, session, done) =>
      password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, session, done) =>
      done(address.startsWith('unknown') ? new Error('No such mailbox') : undefined),
    onData: async (stream, { envelope }, done) => {
      messages.push(readMessage(await text(stream), envelope));
      done();
    },
  });
  // A server that is killed resets its open connections.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const messagesTo = (address) => messages.filter(({ to }) => to.includes(address));
  return {
    env: { SMTP_URL: `smtp://fieldframe:p%40ss%20word@127.0.0.1:${smtp.server.address().port}` },
    messagesTo,
    /** Waits for the newest of `count` messages to an address. */
    receive: (address, count = 1) =>
      eventually(() => {
        if (messagesTo(address).length < count) throw new Error(`No mail came for ${address}`);
        return messagesTo(address).at(-1);
      }),
    stop: () =>
      new Promise((resolve) => {
        smtp.close(resolve);
      }),
  };
};
