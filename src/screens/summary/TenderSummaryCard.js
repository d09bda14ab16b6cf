import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  SectionTitle,
  Shimmer,
  Text,
} from '../../components';
import {useRole} from '../../hooks/useSession';
import {
  useRequestTenderSummary,
  useTenderSummary,
} from '../../hooks/useTenderSummary';
import {createStyles} from '../../styles';
import FactList from './FactList';

const SHIMMER_WIDTHS = ['90%', '70%', '80%'];
const REQUESTABLE_STATUSES = ['not_requested', 'failed'];
const UNREADABLE_STATUSES = ['scanned', 'no_documents'];
const WARNING_ICONS = {
  scanned: 'image-outline',
  no_documents: 'document-outline',
  failed: 'warning-outline',
};

function FactShimmer() {
  return SHIMMER_WIDTHS.map(width => (
    <Shimmer key={width} width={width} height={16} />
  ));
}

function SummaryStatus({noticeId, status}) {
  const {t} = useTranslation('summary');
  const navigation = useNavigation();
  const {canEdit} = useRole();
  const request = useRequestTenderSummary(noticeId);
  const message = t(`status.${status}`, {
    context: canEdit ? undefined : 'viewer',
  });
  return (
    <>
      {status in WARNING_ICONS ? (
        <Banner tone="warning" icon={WARNING_ICONS[status]} message={message} />
      ) : (
        <Text color="textSecondary">{message}</Text>
      )}
      {UNREADABLE_STATUSES.includes(status) && (
        <Button
          variant="secondary"
          icon="folder-open-outline"
          label={t('openFiles')}
          onPress={() => navigation.setParams({tab: 'files'})}
        />
      )}
      {status === 'pending' && <FactShimmer />}
      <ErrorBanner error={request.error} />
      {canEdit && REQUESTABLE_STATUSES.includes(status) && (
        <Button
          variant="secondary"
          icon="reader-outline"
          label={t(status === 'failed' ? 'common:actions.retry' : 'read')}
          isBusy={request.isPending}
          onPress={() => request.mutate()}
        />
      )}
    </>
  );
}

function SummaryContent({noticeId}) {
  const {t} = useTranslation('summary');
  const query = useTenderSummary(noticeId);
  const summary = query.data;
  if (summary?.status === 'ready') {
    return <FactList noticeId={noticeId} summary={summary} />;
  }
  if (summary) {
    return <SummaryStatus noticeId={noticeId} status={summary.status} />;
  }
  if (query.isFetching) {
    return <FactShimmer />;
  }
  return (
    <Banner
      tone="warning"
      message={t('loadFailed')}
      actionLabel={t('common:actions.retry')}
      onAction={() => query.refetch()}
    />
  );
}

export default function TenderSummaryCard({noticeId}) {
  const {t} = useTranslation('summary');
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <SectionTitle title={t('title')} />
      <SummaryContent noticeId={noticeId} />
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({card: {gap: spacing.md}}));
