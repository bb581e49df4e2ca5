import FillScreen from './FillScreen';
import MySubmissionsScreen from './mine/MySubmissionsScreen';

export const screens = [
  {
    name: 'Fill',
    path: 'projects/:projectId/forms/:formId/fill',
    component: FillScreen,
    needs: 'submit',
    steady: true,
  },
];

export const tabs = { MySubmissions: MySubmissionsScreen };
