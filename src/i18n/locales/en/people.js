export default {
  switch: 'Switch person',
  who: 'Who is using this phone?',
  add: 'Add a person',
  expired: 'Must sign in again to send',
  sharing:
    'Several people can stay signed in on this phone, and take turns with no signal. Everyone’s submissions are sent, whoever is using it.',
  signedInAlready: '%{name} is signed in on this phone, and must first choose a PIN.',
  choosePin: 'Choose your PIN',
  chooseHint: 'Choose 4 digits. They open your work on this phone.',
  repeatHint: 'Type the same 4 digits again.',
  newPin: 'New PIN',
  samePin: 'New PIN again',
  pinsDiffer: 'The two were not the same. Start again.',
  enterPin: 'Enter your PIN',
  pin: 'PIN',
  pinHint: 'Type your 4 digits.',
  wrongPin: {
    one: 'That is not the right PIN (1 wrong try).',
    other: 'That is not the right PIN (%{count} wrong tries).',
  },
  wait: {
    one: 'Too many wrong tries. Wait 1 second. Nothing is deleted.',
    other: 'Too many wrong tries. Wait %{count} seconds. Nothing is deleted.',
  },
  forgot: 'Forgot your PIN?',
  forgotMeans:
    'Sign in again, with your password or a new code from your manager, and choose a new PIN. This needs a connection. Your work stays on this phone.',
  forgotAction: 'Sign in again',
  remove: 'Remove from this phone',
  removeMeans: '%{name} must sign in again to use this phone. Any drafts are kept until then.',
  removeAction: 'Remove',
  needsSignIn: 'This phone holds no PIN for this person. Sign in with a code or a password.',
  signInLater:
    'With no signal, go on collecting. Your submissions wait here until you have signed in.',
  goOnAs: 'Go on as %{name}',
  backToPeople: 'People on this phone',
};
