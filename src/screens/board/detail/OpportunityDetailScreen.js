import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  Header,
  QueryView,
  Screen,
  TabStrip,
} from '../../../components';
import {useAnnotationThreads} from '../../../hooks/useAnnotations';
import {useOpportunity} from '../../../hooks/useOpportunities';
import {usePriceSheetPrefetch} from '../../../hooks/usePriceSheet';
import {useClientName} from '../../../hooks/useSession';
import {openTab} from '../../../navigation/openRoute';
import {getErrorCode} from '../../../utils/errors';
import {listOpenTasks} from '../../../utils/tasks';
import PriceSheetTab from '../../priceSheet/PriceSheetTab';
import TasksTab from '../../tasks/TasksTab';
import SyncBanners from '../SyncBanners';
import DocumentsTab from './DocumentsTab';
import NotesTab from './NotesTab';
import OpportunityHeader from './OpportunityHeader';
import OverviewTab from './OverviewTab';

// A tab takes `card`, and renders one `ScreenScroll` or `PagedList`, then its `ActionBar`.
const TAB_COMPONENTS = {
  overview: OverviewTab,
  items: PriceSheetTab,
  documents: DocumentsTab,
  tasks: TasksTab,
  notes: NotesTab,
};

function OpportunityDetail({query, tab, onSelectTab}) {
  const {t} = useTranslation('board');
  const card = query.data;
  usePriceSheetPrefetch(card);
  const countsByTab = {
    tasks: listOpenTasks(card).length,
    notes: useAnnotationThreads(card.notice_id).annotationCount,
  };
  const tabs = Object.keys(TAB_COMPONENTS).map(key => ({
    key,
    label: t(`notice:tabs.${key}`),
    count: countsByTab[key],
  }));
  const Tab = TAB_COMPONENTS[tab];
  return (
    <OpportunityHeader
      card={card}
      pinned={
        <>
          <TabStrip tabs={tabs} selectedKey={tab} onSelect={onSelectTab} />
          <SyncBanners query={query} />
        </>
      }>
      <Tab card={card} />
    </OpportunityHeader>
  );
}

/** `tab` is `overview`, `items`, `documents`, `tasks` or `notes`. */
export default function OpportunityDetailScreen({navigation, route}) {
  const {opportunityId, tab = 'overview'} = route.params;
  const {t} = useTranslation('board');
  const query = useOpportunity(opportunityId);
  const clientName = useClientName();
  const isRemoved = getErrorCode(query.error) === 'opportunity_not_found';
  return (
    <Screen>
      {(isRemoved || !query.data) && (
        <Header hasBack title={t('detail.title')} eyebrow={clientName} />
      )}
      {isRemoved ? (
        <EmptyState
          illustration="board"
          title={t('errors.opportunity_not_found')}
          actionLabel={t('dashboard:empty.action')}
          onAction={() => openTab(navigation, 'Board')}
        />
      ) : (
        <QueryView query={query}>
          {card => (
            <OpportunityDetail
              key={card.id}
              query={query}
              tab={tab}
              onSelectTab={key => navigation.setParams({tab: key})}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
