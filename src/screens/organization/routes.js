import EditOrganizationScreen from './EditOrganizationScreen';
import OrganizationScreen from './OrganizationScreen';
import OrganizationSetupScreen from './OrganizationSetupScreen';

export default [
  {name: 'Organization', component: OrganizationScreen},
  {name: 'EditOrganization', component: EditOrganizationScreen},
  {name: 'AddOrganization', component: OrganizationSetupScreen},
];
