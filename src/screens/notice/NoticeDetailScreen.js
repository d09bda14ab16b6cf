import {useTranslation} from 'react-i18next';
import {
  Header,
  OfflineBanner,
  QueryView,
  Screen,
  TabStrip,
} from '../../components';
import {useAnnotationThreads} from '../../hooks/useAnnotations';
import {useMarkNoticeSeen} from '../../hooks/useMatches';
import {useNotice, useNoticeItems} from '../../hooks/useNotices';
import ManualNoticeRedirect from '../board/manual/ManualNoticeRedirect';
import FilesTab from './FilesTab';
import ItemsTab from './ItemsTab';
import NotesTab from './NotesTab';
import NoticeActionBar from './NoticeActionBar';
import NoticeHeader from './NoticeHeader';
import OverviewTab from './OverviewTab';

function NoticeDetail({query, tab, onSelectTab}) {
  const {t} = useTranslation('notice');
  const notice = query.data;
  // Loaded with the notice, so that its offline copy has every tab.
  const itemsQuery = useNoticeItems(notice);
  const threadsQuery = useAnnotationThreads(notice.id);
  useMarkNoticeSeen(notice.id);
  const countsByTab = {
    overview: 0,
    items: notice.item_count,
    files: notice.attachments.length,
    notes: threadsQuery.annotationCount,
  };
  const tabs = Object.entries(countsByTab).map(([key, count]) => ({
    key,
    label: t(`tabs.${key}`),
    count,
  }));

  return (
    <NoticeHeader
      notice={notice}
      pinned={
        <>
          <TabStrip tabs={tabs} selectedKey={tab} onSelect={onSelectTab} />
          <OfflineBanner query={tab === 'notes' ? threadsQuery : query} />
        </>
      }>
      {tab === 'overview' && (
        <OverviewTab notice={notice} onRefresh={query.refetch} />
      )}
      {tab === 'items' && (
        <ItemsTab
          notice={notice}
          query={itemsQuery}
          onRefresh={query.refetch}
        />
      )}
      {tab === 'files' && (
        <FilesTab notice={notice} onRefresh={query.refetch} />
      )}
      {tab === 'notes' && <NotesTab notice={notice} query={threadsQuery} />}
      <NoticeActionBar noticeId={notice.id} tab={tab} />
    </NoticeHeader>
  );
}

/** `tab` is `overview`, `items`, `files` or `notes`. */
export default function NoticeDetailScreen({navigation, route}) {
  const {noticeId, tab = 'overview'} = route.params;
  const {t} = useTranslation('notice');
  const query = useNotice(noticeId);
  return (
    <Screen>
      {(!query.data || query.data.is_manual) && (
        <Header hasBack title={t('title')} />
      )}
      <QueryView query={query}>
        {notice =>
          notice.is_manual ? (
            <ManualNoticeRedirect noticeId={noticeId} tab={tab} />
          ) : (
            <NoticeDetail
              key={noticeId}
              query={query}
              tab={tab}
              onSelectTab={key => navigation.setParams({tab: key})}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
