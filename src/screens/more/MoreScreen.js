import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Avatar,
  Badge,
  Header,
  ListCard,
  ListRow,
  OfflineBanner,
  OrganizationSwitcher,
  Screen,
  ScreenScroll,
  SectionTitle,
} from '../../components';
import {useUnreadAlertCount} from '../../hooks/useAlerts';
import {useEntitlement} from '../../hooks/useEntitlement';
import {
  useCurrentUser,
  useOrganizations,
  useRole,
} from '../../hooks/useSession';
import {spacing} from '../../styles';
import {formatBadgeCount} from '../../utils/numbers';
import VerificationBanner from '../settings/VerificationBanner';

const TIER_TONES = {free: 'neutral', trial: 'warning', premium: 'success'};
const MENU_SECTIONS = {
  profile: [
    {route: 'Rules', icon: 'options-outline'},
    {route: 'Catalog', icon: 'cube-outline'},
  ],
  work: [
    {route: 'Overview', icon: 'layers-outline', isConsultancyOnly: true},
    {route: 'Dashboard', icon: 'stats-chart-outline'},
    {route: 'Agenda', icon: 'calendar-outline'},
    {route: 'Chat', icon: 'chatbubble-ellipses-outline'},
    {route: 'Alerts', icon: 'notifications-outline'},
    {route: 'SharedNotices', icon: 'share-social-outline'},
  ],
  market: [
    {route: 'PriceSearch', icon: 'pricetags-outline'},
    {route: 'Expiring', icon: 'hourglass-outline'},
    {route: 'PartySearch', icon: 'podium-outline'},
  ],
  administration: [
    {route: 'Organization', icon: 'business-outline'},
    {route: 'Members', icon: 'people-outline', isOwnerOnly: true},
    {route: 'Subscription', icon: 'diamond-outline'},
    {route: 'Settings', icon: 'settings-outline'},
  ],
};

export default function MoreScreen({navigation}) {
  const {t} = useTranslation('more');
  const user = useCurrentUser();
  const {role, isOwner} = useRole();
  const isConsultancy = useOrganizations().length > 1;
  const tier = useEntitlement().entitlement?.tier;
  const unreadCount = useUnreadAlertCount();
  const badgesByRoute = {
    Alerts: unreadCount > 0 && (
      <Badge label={formatBadgeCount(unreadCount)} tone="warning" />
    ),
    Subscription: tier && (
      <Badge label={t(`tiers.${tier}`)} tone={TIER_TONES[tier]} />
    ),
  };
  const badgesBySection = {
    market: tier === 'free' && (
      <Badge icon="diamond-outline" label={t('subscribersOnly')} />
    ),
  };

  function renderEntry({route, icon}) {
    return (
      <ListRow
        key={route}
        hasChevron
        icon={icon}
        title={t(`entries.${route}.title`)}
        subtitle={t(`entries.${route}.subtitle`)}
        trailing={badgesByRoute[route]}
        onPress={() => navigation.navigate(route)}
      />
    );
  }

  return (
    <Screen>
      <Header
        eyebrow={<OrganizationSwitcher />}
        title={t('common:tabs.More')}
      />
      <OfflineBanner />
      <ScreenScroll>
        <ListCard>
          <ListRow
            leading={<Avatar name={user.name} size={40} />}
            title={user.name}
            subtitle={`${t(`common:roles.${role}`)} · ${t('settings:account.title')}`}
            onPress={() => navigation.navigate('Account')}
          />
        </ListCard>
        <VerificationBanner />
        {Object.entries(MENU_SECTIONS).map(([section, entries]) => (
          <Fragment key={section}>
            <SectionTitle
              title={t(`sections.${section}`)}
              trailing={badgesBySection[section]}
              style={styles.sectionTitle}
            />
            <ListCard>
              {entries
                .filter(entry => isOwner || !entry.isOwnerOnly)
                .filter(entry => isConsultancy || !entry.isConsultancyOnly)
                .map(renderEntry)}
            </ListCard>
          </Fragment>
        ))}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({sectionTitle: {marginTop: spacing.sm}});
