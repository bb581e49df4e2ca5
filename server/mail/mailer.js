import { trustedOriginOf } from '../http/replies.js';

const TIMEOUTS = { connectionTimeout: 15_000, greetingTimeout: 15_000, socketTimeout: 60_000 };

/**
 * The operator's mail server, or null when there is none. `send` never throws: it logs a failure,
 * and resolves to whether the message was accepted.
 */
export const createMailer = async (app) => {
  const { mail } = app.settings;
  if (!mail) return null;
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({ url: mail.smtpUrl, pool: true, ...TIMEOUTS });
  app.addHook('onClose', async () => transport.close());

  return {
    send: async ({ to, subject, text }) => {
      const from = mail.from ?? `Fieldframe <no-reply@${new URL(trustedOriginOf(app)).hostname}>`;
      try {
        await transport.sendMail({ from, to: { address: to }, subject, text });
        return true;
      } catch ({ code, message }) {
        app.log.warn({ code, reason: message }, 'mail not sent');
        return false;
      }
    },
  };
};
