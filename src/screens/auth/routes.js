import CodeSignInScreen from './CodeSignInScreen';
import JoinScreen from './JoinScreen';
import RegisterScreen from './RegisterScreen';
import SignInScreen from './SignInScreen';

export const screens = [
  { name: 'SignIn', path: 'sign-in', component: SignInScreen, access: 'signedOut' },
  { name: 'Register', path: 'register', component: RegisterScreen, access: 'signedOut' },
  { name: 'CodeSignIn', path: 'code/:code?', component: CodeSignInScreen, access: 'anyone' },
  { name: 'Join', path: 'join/:code?', component: JoinScreen, access: 'anyone' },
];

export const tabs = {};
