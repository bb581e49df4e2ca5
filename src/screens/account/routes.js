import AccountScreen from './AccountScreen';
import ForgotPasswordScreen from './ForgotPasswordScreen';
import ResetPasswordScreen from './ResetPasswordScreen';
import SingleSignOnScreen from './SingleSignOnScreen';

export const screens = [
  { name: 'Account', path: 'account', component: AccountScreen },
  {
    name: 'ForgotPassword',
    path: 'forgot-password',
    component: ForgotPasswordScreen,
    access: 'signedOut',
  },
  {
    name: 'ResetPassword',
    path: 'reset-password/:code',
    component: ResetPasswordScreen,
    access: 'anyone',
  },
  { name: 'SingleSignOn', path: 'single-sign-on', component: SingleSignOnScreen, access: 'anyone' },
];

export const tabs = {};
