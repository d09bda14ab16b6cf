import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Header, OfflineBanner, Screen, TabStrip} from '../../components';
import {useTodayAgenda} from '../../hooks/useAgenda';
import {sumCounts, useOverviewMatches} from '../../hooks/useOverview';
import {useOrganizations} from '../../hooks/useSession';
import {openRoute} from '../../navigation/openRoute';
import {findOrganization} from '../../stores/sessionStore';
import ClientFilter from './ClientFilter';
import NewMatchList from './NewMatchList';
import TodayList from './TodayList';
import {useOverviewVisit} from './useOverviewVisit';

const INITIAL_VIEW = {tab: 'matches', organizationId: null};

/** Opening another organization's row remounts this screen, with its state in `route.params`. */
export default function OverviewScreen({route}) {
  const {t} = useTranslation('overview');
  const organizations = useOrganizations();
  const [view, setView] = useState(route.params?.view ?? INITIAL_VIEW);
  const visit = useOverviewVisit(route.params?.visitParams);
  const client = findOrganization(organizations, view.organizationId);
  const organizationId = client?.id ?? null;
  const matches = useOverviewMatches({organizationId, visit});
  const today = useTodayAgenda();

  const isSelected = ({org_id}) => !client || org_id === client.id;
  const counts = matches.counts?.filter(isSelected);
  const entries = today.items.filter(isSelected);
  const isToday = view.tab === 'today';
  const changeView = changes =>
    setView({tab: view.tab, organizationId, ...changes});
  const listProps = {
    initialPosition: view.position,
    onOpen: (target, position) =>
      openRoute({
        ...target,
        originName: 'Overview',
        originParams: {
          view: {...view, position},
          visitParams: visit.getParams(),
        },
      }),
  };

  return (
    <Screen>
      <Header hasBack title={t('title')}>
        <ClientFilter
          client={client}
          counts={matches.counts}
          entries={today.items}
          onChange={id => changeView({organizationId: id})}
        />
      </Header>
      <TabStrip
        tabs={[
          {key: 'matches', label: t('tabs.matches'), count: sumCounts(counts)},
          {key: 'today', label: t('tabs.today'), count: entries.length},
        ]}
        selectedKey={view.tab}
        onSelect={tab => changeView({tab})}
      />
      <OfflineBanner query={isToday ? today : matches} />
      {isToday ? (
        <TodayList
          key={organizationId}
          query={today}
          entries={entries}
          {...listProps}
        />
      ) : (
        <NewMatchList
          key={organizationId}
          query={matches}
          visit={visit}
          organizationId={organizationId}
          laterCount={sumCounts(counts, 'later_count')}
          onShowToday={
            entries.length > 0 ? () => changeView({tab: 'today'}) : undefined
          }
          {...listProps}
        />
      )}
    </Screen>
  );
}
