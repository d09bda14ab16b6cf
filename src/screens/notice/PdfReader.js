import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBar, Banner, Button, IconButton} from '../../components';
import {
  useLocalAttachmentFile,
  useOpenAttachmentFile,
} from '../../hooks/useAttachments';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useRole} from '../../hooks/useSession';
import {useServices} from '../../services/ServicesContext';
import {showErrorToast} from '../../stores/toastStore';
import {createStyles} from '../../styles';
import AttachmentStatus, {AttachmentError} from './AttachmentStatus';
import GoToPageSheet from './GoToPageSheet';

/** A converted document's original is the one to fill in, such as a proposal template. */
function OriginalFileBanner({source, file}) {
  const {t} = useTranslation('notice');
  const openMutation = useOpenAttachmentFile(source);
  return (
    <Banner
      isStrip
      message={t('viewer.converted')}
      actionLabel={t(
        openMutation.isPending ? 'common:loading' : 'viewer.openOriginal',
      )}
      onAction={() =>
        !openMutation.isPending &&
        openMutation.mutate(file, {
          onError: error => showErrorToast(error, 'notice'),
        })
      }
    />
  );
}

export default function PdfReader({source, file, initialPage, portalUrl}) {
  const {t} = useTranslation('notice');
  const styles = useStyles();
  const navigation = useNavigation();
  const {canEdit} = useRole();
  const {PdfView, share} = useServices();
  const query = useLocalAttachmentFile(source, file);
  const pageSheet = useDisclosure();
  // The view scrolls only when `page` changes, so a new key remounts it for a repeated target.
  const [target, setTarget] = useState({page: initialPage, key: 0});
  const [visiblePage, setVisiblePage] = useState(initialPage);
  const [pageCount, setPageCount] = useState(null);
  const [renderError, setRenderError] = useState(null);
  const page = Math.min(visiblePage, pageCount ?? visiblePage);

  function goToPage(targetPage) {
    setTarget({
      page: targetPage,
      key: targetPage === target.page ? target.key + 1 : target.key,
    });
    setVisiblePage(targetPage);
  }

  function annotatePage() {
    navigation.navigate('AnnotationForm', {
      noticeId: source.noticeId,
      reference: {
        attachmentId: source.attachmentId,
        entryName: file.entry_name,
        fileName: file.file_name,
        page,
      },
    });
  }

  if (!query.data || query.isFetching) {
    return <AttachmentStatus query={query} portalUrl={portalUrl} />;
  }
  if (renderError) {
    return (
      <AttachmentError
        error={renderError}
        message={t('errors.attachment_damaged')}
        portalUrl={portalUrl}
        onRetry={() => query.refetch().then(() => setRenderError(null))}
      />
    );
  }
  return (
    <>
      {file.is_convertible && (
        <OriginalFileBanner source={source} file={file} />
      )}
      <PdfView
        key={target.key}
        uri={query.data.uri}
        page={target.page}
        onLoad={setPageCount}
        onPageChange={number => setVisiblePage(number)}
        onError={setRenderError}
        style={styles.pdf}
      />
      <ActionBar>
        <IconButton
          variant="tinted"
          icon="share-outline"
          label={t('viewer.shareFile')}
          onPress={() => share.shareFile(query.data).catch(showErrorToast)}
        />
        <Button
          variant="secondary"
          label={t('viewer.position', {page, pageCount: pageCount ?? '…'})}
          accessibilityHint={t('viewer.goToPage')}
          isExpanded={!canEdit}
          disabled={pageCount === null}
          onPress={pageSheet.open}
        />
        {canEdit && (
          <Button
            isExpanded
            icon="create-outline"
            label={t('viewer.annotate')}
            onPress={annotatePage}
          />
        )}
      </ActionBar>
      {pageSheet.isOpen && (
        <GoToPageSheet
          pageCount={pageCount}
          onSelect={goToPage}
          onClose={pageSheet.close}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  pdf: {backgroundColor: colors.surfaceMuted},
}));
