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
import ProgressBar from '../vault/ProgressBar';
import FactList from './FactList';
import {FileCoverageRow, UnreadFilesBanner} from './FileCoverage';
import PageSearchRow from './PageSearchRow';

const SHIMMER_WIDTHS = ['90%', '70%', '80%'];

function FactShimmer() {
  return SHIMMER_WIDTHS.map(width => (
    <Shimmer key={width} width={width} height={16} />
  ));
}

function OcrProgress({progress}) {
  const {t} = useTranslation('summary');
  const {finished_ocr_page_count: finishedCount, ocr_page_count: total} =
    progress;
  const label = t('ocrProgress', {page: finishedCount + 1, total});
  return (
    <>
      <Text variant="label" numberOfLines={1}>
        {progress.file_name}
      </Text>
      <ProgressBar label={label} fraction={finishedCount / total} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </>
  );
}

function getCoverageWarningKey(summary) {
  if (summary.status === 'no_documents' && summary.files.length === 0) {
    return 'awaitingFiles';
  }
  if (summary.status !== 'ready') {
    return `status.${summary.status}`;
  }
  if (summary.is_edital_read) {
    return null;
  }
  const hasEdital = summary.files.some(file => file.role === 'edital');
  return hasEdital ? 'partial' : 'noEdital';
}

function ReadingStatus({summary}) {
  const {t} = useTranslation('summary');
  const {canEdit} = useRole();
  const {status, files, progress} = summary;
  if (files) {
    const warningKey = getCoverageWarningKey(summary);
    return (
      <UnreadFilesBanner files={files} title={warningKey && t(warningKey)} />
    );
  }
  const isReading = status !== 'not_requested';
  const hasOcr = progress?.ocr_page_count > 0;
  return (
    <>
      <Text color="textSecondary">
        {isReading
          ? t(status === 'ready' ? 'rereading' : 'status.pending')
          : t('status.not_requested', {
              context: canEdit ? undefined : 'viewer',
            })}
      </Text>
      {hasOcr && <OcrProgress progress={progress} />}
      {status === 'pending' && !hasOcr && <FactShimmer />}
    </>
  );
}

function RequestButton({noticeId, summary}) {
  const {t} = useTranslation('summary');
  const {canEdit} = useRole();
  const request = useRequestTenderSummary(noticeId);
  const isFirstRequest = summary.status === 'not_requested';
  if (!canEdit || !(isFirstRequest || summary.can_retry)) {
    return null;
  }
  return (
    <>
      <ErrorBanner error={request.error} />
      <Button
        variant="secondary"
        icon="reader-outline"
        label={t(isFirstRequest ? 'read' : 'common:actions.retry')}
        isBusy={request.isPending}
        onPress={() => request.mutate()}
      />
    </>
  );
}

function SummaryContent({noticeId}) {
  const {t} = useTranslation('summary');
  const query = useTenderSummary(noticeId);
  const summary = query.data;
  if (summary) {
    const filesNoticeId = summary.notice_id ?? noticeId;
    return (
      <>
        <ReadingStatus summary={summary} />
        {(summary.status === 'ready' || summary.facts?.length > 0) && (
          <FactList noticeId={filesNoticeId} summary={summary} />
        )}
        {summary.files?.some(file => file.read_page_count > 0) && (
          <PageSearchRow noticeId={noticeId} isPartial={summary.is_partial} />
        )}
        <FileCoverageRow noticeId={filesNoticeId} files={summary.files ?? []} />
        <RequestButton noticeId={noticeId} summary={summary} />
      </>
    );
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
