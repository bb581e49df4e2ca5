import CreateOrganisationScreen from './CreateOrganisationScreen';
import HomeScreen from './HomeScreen';
import OrganisationsScreen from './OrganisationsScreen';

export const screens = [
  { name: 'Portfolios', path: '', component: HomeScreen, main: true },
  { name: 'Organisations', path: 'organisations', component: OrganisationsScreen },
  {
    name: 'CreateOrganisation',
    path: 'organisations/new',
    component: CreateOrganisationScreen,
    main: true,
  },
];

export const tabs = {};
