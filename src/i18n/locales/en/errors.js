export default {
  forbidden: "You don't have access to this project",
  serverDown: 'The server could not do this just now. Try again in a moment.',
  unseen_indicator:
    'Not deleted: somebody has since added an indicator there. Look at the log frame again first.',
  unexpected: 'Something went wrong. Try again.',
  unreachable: 'The server cannot be reached. Check your connection and try again.',
  timedOut: 'The connection is too slow or has dropped. Try again.',
  notOurServer:
    'Something else answered in place of the server. The Wi-Fi may need a sign-in, or the server address may be wrong.',
  needsConnection: 'This needs a connection. Try again when you are online.',
  badServerAddress: 'Enter the server’s address, such as data.example.org',
  signInAgain: 'Your sign-in has expired. Sign in again.',
  storageFull:
    'Not saved: this device’s storage is full or failing. Free some space and try again.',
  draftGone: 'This draft was submitted or discarded in another tab.',
  unreadable: 'This cannot be read. It is kept, and goes into the file of unsent work.',
  corrected_since: 'A submission was corrected after you read it. Read it again, then decide.',
  reviewed_since: 'A submission was reviewed after you read it. Read it again, then decide.',
  invitation_needed: 'You need an invitation to join this server',
  invalid_reset: 'This link is used or expired. Ask for a new one.',
  no_mail: 'This server sends no email. Ask the person who runs it for a password-reset link.',
  sso_refused: 'Single sign-on was cancelled or could not be verified. Start again.',
  sso_unavailable: 'The sign-in provider is not answering. Try again in a moment.',
  sso_no_email: 'The sign-in provider did not give your email address. Tell your admin.',
};
