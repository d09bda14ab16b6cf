import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  EmptyState,
  Header,
  IconTile,
  QueryView,
  Screen,
  Text,
} from '../../components';
import {useDocumentFile} from '../../hooks/useDocuments';
import {useServices} from '../../services/ServicesContext';
import {createStyles} from '../../styles';
import ProgressBar from './ProgressBar';
import {PDF_MIME_TYPE} from './uploadLimits';
import ZoomableImage from './ZoomableImage';

function DownloadProgress({progress}) {
  const {t} = useTranslation('vault');
  const styles = useStyles();
  return (
    <View style={styles.download}>
      <IconTile icon="cloud-download-outline" size={56} />
      <Text color="textSecondary">{t('viewer.downloading')}</Text>
      <ProgressBar
        label={t('viewer.downloading')}
        fraction={progress}
        style={styles.progress}
      />
    </View>
  );
}

/** A screen that shows the file of a document or of a version, above `children`. */
export default function FileViewer({storedFile, title, actions, children}) {
  const {t} = useTranslation('vault');
  const styles = useStyles();
  const {PdfView} = useServices();
  const query = useDocumentFile(storedFile);
  const [position, setPosition] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const reportFailure = () => setHasFailed(true);

  async function retryDownload() {
    await query.refetch();
    setHasFailed(false);
  }

  function renderFile({uri}) {
    if (hasFailed) {
      return (
        <EmptyState
          illustration="error"
          title={t('viewer.failedTitle')}
          message={t('viewer.failedMessage')}
          actionLabel={t('common:actions.retry')}
          actionIcon="refresh"
          onAction={retryDownload}
        />
      );
    }
    if (storedFile.mime !== PDF_MIME_TYPE) {
      return (
        <ZoomableImage
          uri={uri}
          label={storedFile.title}
          onError={reportFailure}
        />
      );
    }
    return (
      <PdfView
        uri={uri}
        onLoad={pageCount => setPosition({page: 1, pageCount})}
        onPageChange={(page, pageCount) => setPosition({page, pageCount})}
        onError={reportFailure}
        style={styles.pdf}
      />
    );
  }

  return (
    <Screen>
      <Header
        hasBack
        title={title}
        actions={actions}
        eyebrow={position && t('viewer.page', position)}
      />
      <QueryView
        query={query}
        skeleton={<DownloadProgress progress={query.progress} />}>
        {renderFile}
      </QueryView>
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  download: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  progress: {width: 180},
  pdf: {flex: 1, backgroundColor: colors.surfaceMuted},
}));
