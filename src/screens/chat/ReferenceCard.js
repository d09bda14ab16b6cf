import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, IconButton, ListRow} from '../../components';
import {useNotice} from '../../hooks/useNotices';
import {
  useRequestTenderSummary,
  useTenderSummary,
} from '../../hooks/useTenderSummary';
import {spacing} from '../../styles';

export const REFERENCE_ICONS = {
  notice: 'document-text-outline',
  catalogItem: 'cube-outline',
  document: 'shield-checkmark-outline',
};

function NoticeRow({noticeId, subtitle, ...rowProps}) {
  const {t} = useTranslation('chat');
  const notice = useNotice(noticeId).data;
  const summaryStatus = useTenderSummary(noticeId).data?.status;
  const {mutate: requestSummary} = useRequestTenderSummary(noticeId);

  // The agent can cite pages only after the tender has been read.
  useEffect(() => {
    if (summaryStatus === 'not_requested') {
      requestSummary();
    }
  }, [summaryStatus, requestSummary]);

  return (
    <ListRow
      {...rowProps}
      title={notice?.title ?? t('reference.notice.label')}
      subtitle={summaryStatus === 'pending' ? t('readingTender') : subtitle}
    />
  );
}

export default function ReferenceCard({reference, onRemove}) {
  const {t} = useTranslation('chat');
  const rowProps = {
    icon: REFERENCE_ICONS[reference.kind],
    titleLines: 1,
    subtitle: t(`reference.${reference.kind}.active`),
    trailing: (
      <IconButton
        icon="close"
        label={t('reference.remove')}
        onPress={onRemove}
        style={styles.removeButton}
      />
    ),
  };
  return (
    <Card isPadded={false} style={styles.card}>
      {reference.kind === 'notice' ? (
        <NoticeRow {...rowProps} noticeId={reference.id} />
      ) : (
        <ListRow {...rowProps} title={reference.title} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: spacing.md, marginHorizontal: spacing.lg},
  removeButton: {marginHorizontal: -spacing.md},
});
