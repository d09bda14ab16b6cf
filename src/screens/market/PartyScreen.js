import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  OfflineBanner,
  PremiumGate,
  QueryView,
  Screen,
  ScreenScroll,
  TabStrip,
  Text,
} from '../../components';
import {usePartyAwards, usePartyProfile} from '../../hooks/useMarket';
import {getErrorStatus} from '../../utils/errors';
import AwardList from '../prices/AwardList';
import CoverageNote from '../prices/CoverageNote';
import PriceSkeleton from '../prices/PriceSkeleton';
import OpenTenders from './OpenTenders';
import PartyHeader from './PartyHeader';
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
      empty={<NoHistory kind={kind} />}
    />
  );
}

function Profile({kind, cnpj, query}) {
  const {t} = useTranslation('market');
  const [tab, setTab] = useState('overview');
  const profile = query.data;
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
  return (
    <>
      <TabStrip tabs={tabs} selectedKey={tab} onSelect={setTab} />
      <OfflineBanner query={query} />
      {tab === 'overview' && (
        <Overview kind={kind} profile={profile} onRefresh={query.refetch} />
      )}
      {tab === 'awards' && <Awards kind={kind} cnpj={cnpj} />}
      {tab === 'tenders' && (
        <OpenTenders profile={profile} onRefresh={query.refetch} />
      )}
    </>
  );
}

/** `name` fills the header until the profile has loaded. */
function PartyScreen({kind, cnpj, name}) {
  const query = usePartyProfile(kind, cnpj);
  // The holder of a contract may have no stored award.
  const isUnknown = getErrorStatus(query.error) === 404;
  return (
    <Screen>
      <PartyHeader
        kind={kind}
        party={{...query.data, cnpj, name: query.data?.name ?? name}}
      />
      <PremiumGate feature="market">
        {isUnknown ? (
          <NoHistory kind={kind} onRefresh={query.refetch} />
        ) : (
          <QueryView query={query} skeleton={<PriceSkeleton />}>
            {() => <Profile key={cnpj} kind={kind} cnpj={cnpj} query={query} />}
          </QueryView>
        )}
      </PremiumGate>
    </Screen>
  );
}

export function SupplierScreen({route}) {
  return <PartyScreen kind="supplier" {...route.params} />;
}

export function BuyerScreen({route}) {
  return <PartyScreen kind="buyer" {...route.params} />;
}
