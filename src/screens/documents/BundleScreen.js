import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Banner,
  Button,
  Header,
  ListCard,
  ListRow,
  OfflineBanner,
  QueryView,
  Screen,
  ScreenScroll,
  SectionTitle,
  Text,
} from '../../components';
import {useBundle, useSaveBundle} from '../../hooks/useProposals';
import {useClientName, useRole} from '../../hooks/useSession';
import {showErrorToast, showToast} from '../../stores/toastStore';
import {formatDateTime} from '../../utils/dates';
import {formatFileSize} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {getLineName} from '../vault/lineStates';
import StateRow from '../vault/StateRow';

function describeFile(t, {file_name: name, is_pending: isPending}) {
  if (!name) {
    return t('bundle.leftOut');
  }
  return isPending ? t('bundle.includedAnyway', {name}) : name;
}

function LineList({title, lines}) {
  const {t} = useTranslation('documents');
  if (lines.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={title} />
      <ListCard>
        {lines.map(line => (
          <StateRow
            key={line.id}
            kind={line.requirement}
            state={line.state}
            title={getLineName(t, line)}
            subtitle={describeFile(t, line)}
          />
        ))}
      </ListCard>
    </>
  );
}

function DownloadLog({downloads, downloadCount}) {
  const {t} = useTranslation('documents');
  return (
    <>
      <SectionTitle title={t('bundle.log')} />
      {downloads.length > 0 && (
        <ListCard>
          {downloads.map(({id, user_name, downloaded_at, file_names}) => (
            <ListRow
              key={id}
              icon="download-outline"
              tone="neutral"
              title={user_name ?? t('formerMember')}
              subtitle={joinParts(
                formatDateTime(downloaded_at),
                t('bundle.fileCount', {count: file_names.length}),
              )}
            />
          ))}
        </ListCard>
      )}
      <Text variant="caption" color="textSecondary">
        {t(downloadCount > 0 ? 'bundle.logged' : 'bundle.neverDownloaded', {
          count: downloadCount,
        })}
      </Text>
    </>
  );
}

function SaveBar({opportunityId, bundle, hasPendingLines}) {
  const {t} = useTranslation('documents');
  const mutation = useSaveBundle(opportunityId);

  function saveBundle() {
    mutation.mutate(`${bundle.file_stem}.zip`, {
      onSuccess: isSaved => isSaved && showToast({message: t('file.saved')}),
      onError: error =>
        error.isAxiosError
          ? showErrorToast(error, 'documents')
          : showToast({message: t('file.saveFailed')}),
    });
  }

  return (
    <ActionBar>
      <Button
        isExpanded
        icon="download-outline"
        label={t(
          hasPendingLines && bundle.file_count > 0
            ? 'bundle.saveAnyway'
            : 'bundle.save',
        )}
        disabled={bundle.file_count === 0}
        isBusy={mutation.isPending}
        onPress={saveBundle}
      />
    </ActionBar>
  );
}

export default function BundleScreen({route}) {
  const {t} = useTranslation('documents');
  const {opportunityId} = route.params;
  const {canEdit} = useRole();
  const query = useBundle(opportunityId);

  function renderBundle(bundle) {
    const pendingLines = bundle.lines.filter(line => line.is_pending);
    const count = bundle.file_count;
    return (
      <>
        <ScreenScroll onRefresh={query.refetch}>
          <Banner
            tone={count > 0 ? 'primary' : 'neutral'}
            icon="archive-outline"
            title={
              count > 0 &&
              joinParts(
                t('bundle.fileCount', {count}),
                formatFileSize(bundle.size_bytes),
              )
            }
            message={t(count > 0 ? 'bundle.originals' : 'errors.bundle_empty')}
          />
          {!canEdit && (
            <Banner tone="neutral" message={t('bundle.editorsOnly')} />
          )}
          <LineList
            title={t('bundle.pending', {count: pendingLines.length})}
            lines={pendingLines}
          />
          <LineList
            title={t('bundle.ready')}
            lines={bundle.lines.filter(line => !line.is_pending)}
          />
          <DownloadLog
            downloads={bundle.downloads}
            downloadCount={bundle.download_count}
          />
        </ScreenScroll>
        {canEdit && (
          <SaveBar
            opportunityId={opportunityId}
            bundle={bundle}
            hasPendingLines={pendingLines.length > 0}
          />
        )}
      </>
    );
  }

  return (
    <Screen>
      <Header hasBack title={t('bundle.title')} eyebrow={useClientName()} />
      <OfflineBanner query={query} />
      <QueryView query={query}>{renderBundle}</QueryView>
    </Screen>
  );
}
