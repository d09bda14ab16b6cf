import agendaRoutes from '../screens/agenda/routes';
import alertRoutes from '../screens/alerts/routes';
import AccountLoadingScreen from '../screens/auth/AccountLoadingScreen';
import {linkRoutes, signedOutRoutes} from '../screens/auth/routes';
import SetPasswordScreen from '../screens/auth/SetPasswordScreen';
import boardRoutes from '../screens/board/routes';
import catalogRoutes from '../screens/catalog/routes';
import chatRoutes from '../screens/chat/routes';
import dashboardRoutes from '../screens/dashboard/routes';
import documentRoutes from '../screens/documents/routes';
import marketRoutes from '../screens/market/routes';
import memberRoutes from '../screens/members/routes';
import noticeRoutes from '../screens/notice/routes';
import OrganizationSetupScreen from '../screens/organization/OrganizationSetupScreen';
import organizationRoutes from '../screens/organization/routes';
import overviewRoutes from '../screens/overview/routes';
import priceRoutes from '../screens/prices/routes';
import priceSheetRoutes from '../screens/priceSheet/routes';
import ruleRoutes from '../screens/rules/routes';
import AccountScreen from '../screens/settings/AccountScreen';
import settingsRoutes from '../screens/settings/routes';
import shortlistRoutes from '../screens/shortlist/routes';
import subscriptionRoutes from '../screens/subscription/routes';
import taskRoutes from '../screens/tasks/routes';
import vaultRoutes from '../screens/vault/routes';
import HomeTabs from './HomeTabs';

/** The routes available at each stage of a session; the first is the initial one. */
export const ROUTES_BY_STAGE = {
  signedOut: [...signedOutRoutes, ...linkRoutes],
  loadingAccount: [{name: 'AccountLoading', component: AccountLoadingScreen}],
  needsPassword: [{name: 'SetPassword', component: SetPasswordScreen}],
  needsOrganization: [
    {name: 'OrganizationSetup', component: OrganizationSetupScreen},
    {name: 'Account', component: AccountScreen},
    ...linkRoutes,
  ],
  ready: [
    {name: 'Home', component: HomeTabs},
    ...agendaRoutes,
    ...alertRoutes,
    ...boardRoutes,
    ...catalogRoutes,
    ...chatRoutes,
    ...dashboardRoutes,
    ...documentRoutes,
    ...linkRoutes,
    ...marketRoutes,
    ...memberRoutes,
    ...noticeRoutes,
    ...organizationRoutes,
    ...overviewRoutes,
    ...priceRoutes,
    ...priceSheetRoutes,
    ...ruleRoutes,
    ...settingsRoutes,
    ...shortlistRoutes,
    ...subscriptionRoutes,
    ...taskRoutes,
    ...vaultRoutes,
  ],
};

export function getSessionStage({userId, user, organizationId}) {
  if (!userId) {
    return 'signedOut';
  }
  if (!user) {
    return 'loadingAccount';
  }
  if (user.has_password === false) {
    return 'needsPassword';
  }
  return organizationId ? 'ready' : 'needsOrganization';
}
