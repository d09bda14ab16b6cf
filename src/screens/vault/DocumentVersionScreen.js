import {useTranslation} from 'react-i18next';
import {ActionBar, Button, HeaderDeleteButton} from '../../components';
import {useDeleteVersion, useRestoreVersion} from '../../hooks/useDocuments';
import {useLeaveOnSuccess} from '../../hooks/useLeaveOnSuccess';
import {useRole} from '../../hooks/useSession';
import {showErrorToast} from '../../stores/toastStore';
import {formatDate} from '../../utils/dates';
import FileViewer from './FileViewer';

export default function DocumentVersionScreen({route}) {
  const {version} = route.params;
  const {t} = useTranslation('vault');
  const {canEdit} = useRole();
  const restoration = useRestoreVersion(version);
  const deletion = useDeleteVersion(version);
  useLeaveOnSuccess(restoration, t('versions.restored'));
  useLeaveOnSuccess(deletion, t('versions.deletion.success'));
  const date = formatDate(version.issued_at);

  return (
    <FileViewer
      storedFile={version}
      title={t('versions.screenTitle', {date})}
      actions={
        canEdit && (
          <HeaderDeleteButton
            label={t('versions.deletion.action')}
            title={t('versions.deletion.title')}
            message={t('versions.deletion.message', {date})}
            mutation={deletion}
          />
        )
      }>
      {canEdit && (
        <ActionBar>
          <Button
            isExpanded
            icon="arrow-undo-outline"
            label={t('versions.restore')}
            isBusy={restoration.isPending}
            onPress={() =>
              restoration.mutate(undefined, {
                onError: error => showErrorToast(error, 'vault'),
              })
            }
          />
        </ActionBar>
      )}
    </FileViewer>
  );
}
