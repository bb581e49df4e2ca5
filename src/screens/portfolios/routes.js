import CreateOrganisationScreen from './CreateOrganisationScreen';
import HomeScreen from './HomeScreen';
import OrganisationsScreen from './OrganisationsScreen';
import PortfoliosScreen from './PortfoliosScreen';

export const screens = [
  { name: 'Portfolios', path: '', component: HomeScreen, main: true },
  { name: 'PortfolioList', path: 'portfolios', component: PortfoliosScreen, main: true },
  { name: 'Organisations', path: 'organisations', component: OrganisationsScreen },
  {
    name: 'CreateOrganisation',
    path: 'organisations/new',
    component: CreateOrganisationScreen,
    main: true,
  },
];

export const tabs = {};
