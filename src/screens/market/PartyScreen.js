import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CollapsingHeader,
  EmptyState,
  OfflineBanner,
  PremiumGate,
  QueryView,
  Screen,
  ScreenScroll,
  TabStrip,
  Text,
} from '../../components';
import {useEntitlement} from '../../hooks/useEntitlement';
import {usePartyAwards, usePartyProfile} from '../../hooks/useMarket';
import {formatCnpj} from '../../utils/cnpj';
import {getErrorStatus} from '../../utils/errors';
import {joinParts} from '../../utils/text';
import AwardList from '../prices/AwardList';
import CoverageNote from '../prices/CoverageNote';
import PriceSkeleton from '../prices/PriceSkeleton';
import OpenTenders from './OpenTenders';
import ProfileFigures from './ProfileFigures';
import ProfileRankings from './ProfileRankings';

function NoHistory({kind, onRefresh}) {
  const {t} = useTranslation('market');
  return (
    <ScreenScroll onRefresh={onRefresh}>
      <EmptyState
        illustration="chart"
        title={t('profile.noHistory')}
        message={t(`${kind}.noHistory`)}
      />
      <CoverageNote />
    </ScreenScroll>
  );
}

function Overview({kind, profile, onRefresh}) {
  const {t} = useTranslation('market');
  if (profile.award_count === 0) {
    return <NoHistory kind={kind} onRefresh={onRefresh} />;
  }
  return (
    <ScreenScroll onRefresh={onRefresh}>
      <ProfileFigures kind={kind} profile={profile} />
      <ProfileRankings kind={kind} profile={profile} />
      <Text variant="caption" color="textSecondary">
        {t(`${kind}.footnote`)}
      </Text>
      <CoverageNote />
    </ScreenScroll>
  );
}

function Awards({kind, cnpj}) {
  return (
    <AwardList
      query={usePartyAwards(kind, cnpj)}
      omittedParty={kind}
      empty={<NoHistory kind={kind} />}
    />
  );
}

function ProfileTab({tab, kind, cnpj, query}) {
  // The holder of a contract may have no stored award.
  if (getErrorStatus(query.error) === 404) {
    return <NoHistory kind={kind} onRefresh={query.refetch} />;
  }
  if (!query.data) {
    return <QueryView query={query} skeleton={<PriceSkeleton />} />;
  }
  if (tab === 'awards') {
    return <Awards kind={kind} cnpj={cnpj} />;
  }
  const Tab = tab === 'tenders' ? OpenTenders : Overview;
  return <Tab kind={kind} profile={query.data} onRefresh={query.refetch} />;
}

function buildTabs(kind, profile, t) {
  const tabs = [
    {key: 'overview', label: t('profile.overview')},
    {key: 'awards', label: t(`${kind}.awards`)},
  ];
  if (kind === 'buyer') {
    tabs.push({
      key: 'tenders',
      label: t('buyer.openTenders'),
      count: profile.open_tender_count,
    });
  }
  return tabs;
}

/** `name` fills the header until the profile has loaded. */
function PartyScreen({kind, cnpj, name}) {
  const {t} = useTranslation('market');
  const {isPremium} = useEntitlement();
  const [tab, setTab] = useState('overview');
  const query = usePartyProfile(kind, cnpj);
  const profile = isPremium ? query.data : undefined;
  const location = [profile?.municipality, profile?.uf]
    .filter(Boolean)
    .join('/');
  return (
    <Screen>
      <CollapsingHeader
        eyebrow={t(profile?.is_own ? 'supplier.own' : `${kind}.title`)}
        title={profile?.name ?? name ?? t('profile.noName')}
        details={
          <Text selectable variant="caption" color="onHeaderMuted">
            {joinParts(`CNPJ ${formatCnpj(cnpj)}`, location)}
          </Text>
        }
        pinned={
          profile && (
            <>
              <TabStrip
                tabs={buildTabs(kind, profile, t)}
                selectedKey={tab}
                onSelect={setTab}
              />
              <OfflineBanner query={query} />
            </>
          )
        }>
        <PremiumGate feature="market">
          <ProfileTab tab={tab} kind={kind} cnpj={cnpj} query={query} />
        </PremiumGate>
      </CollapsingHeader>
    </Screen>
  );
}

export function SupplierScreen({route}) {
  return (
    <PartyScreen key={route.params.cnpj} kind="supplier" {...route.params} />
  );
}

export function BuyerScreen({route}) {
  return <PartyScreen key={route.params.cnpj} kind="buyer" {...route.params} />;
}
