import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard, ListRow, SectionTitle, Text} from '../../components';
import {formatDate, formatDay} from '../../utils/dates';
import {joinParts} from '../../utils/text';

const COLLAPSED_ROW_COUNT = 3;

function VersionRow({version, documentTitle}) {
  const {t} = useTranslation('vault');
  const navigation = useNavigation();
  const {title, issued_at, expires_at, uploaded_at, uploaded_by_name} = version;
  return (
    <ListRow
      icon="time-outline"
      tone="neutral"
      title={t('versions.issued', {date: formatDate(issued_at)})}
      subtitle={joinParts(
        expires_at
          ? t('versions.expiry', {date: formatDate(expires_at)})
          : t('expiry.none'),
        title !== documentTitle && title,
      )}
      onPress={() => navigation.navigate('DocumentVersion', {version})}>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {t(uploaded_by_name ? 'versions.uploadedBy' : 'versions.uploaded', {
          name: uploaded_by_name,
          date: formatDay(uploaded_at),
        })}
      </Text>
    </ListRow>
  );
}

/** Lists the versions of `query` that are not current, if there are any. */
export default function EarlierVersions({document, query}) {
  const {t} = useTranslation('vault');
  const [isExpanded, setIsExpanded] = useState(false);
  if (query.isError && !query.data) {
    return (
      <ListCard>
        <ListRow
          icon="refresh"
          tone="warning"
          title={t('versions.unavailable')}
          subtitle={t('common:actions.retry')}
          onPress={() => query.refetch()}
        />
      </ListCard>
    );
  }
  const versions = query.data?.filter(({is_current}) => !is_current) ?? [];
  if (versions.length === 0) {
    return null;
  }
  const shownVersions = isExpanded
    ? versions
    : versions.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionTitle title={t('versions.title')} />
      <ListCard>
        {shownVersions.map(version => (
          <VersionRow
            key={version.id}
            version={version}
            documentTitle={document.title}
          />
        ))}
        {shownVersions.length < versions.length && (
          <ListRow
            title={t('versions.showAll', {count: versions.length})}
            titleColor="primary"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </>
  );
}
