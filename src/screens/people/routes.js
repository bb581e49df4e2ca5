import PeopleScreen from './PeopleScreen';
import PinScreen from './PinScreen';
import SignInAgainScreen from './SignInAgainScreen';
import SwitchPersonScreen from './SwitchPersonScreen';

export const screens = [
  { name: 'People', path: 'people', component: PeopleScreen, access: 'locked' },
  { name: 'Pin', path: 'people/:userId', component: PinScreen, access: 'locked' },
  { name: 'SwitchPerson', path: 'switch-person', component: SwitchPersonScreen },
  { name: 'SignInAgain', path: 'sign-in-again', component: SignInAgainScreen },
];

export const tabs = {};
