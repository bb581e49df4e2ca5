const html = (status) => async () => ({
  status,
  headers: { 'content-type': 'text/html' },
  data: '<html><body>Sign in to the Wi-Fi</body></html>',
});

const json = (status, data) => async () => ({
  status,
  headers: { 'content-type': 'application/json' },
  data,
});

/** What a bad network does with a request, each given the request as the device intercepts it. */
export const faults = {
  dropped: () => Promise.reject(new Error('Connection refused')),
  lostReply: ({ run }) => run().then(() => Promise.reject(new Error('Connection reset'))),
  stalled: ({ args: [{ signal }] }) =>
    new Promise((_, reject) => {
      if (signal.aborted) reject(new Error('Aborted'));
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
    }),
  serverError: json(500, { error: { code: 'internal', message: 'Something went wrong' } }),
  tooFast: json(429, { error: { code: 'too_fast', message: 'Slow down' } }),
  badGateway: ({ run }) => run().then(html(502)),
  loginPage: html(200),
  loginPageRefusing: html(403),
  loginPageAskingForPassword: html(401),
  loginPageInJson: json(200, { success: true }),
};
