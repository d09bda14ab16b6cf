import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {Card, ListRow, Shimmer} from '../../components';
import {useDocumentFile} from '../../hooks/useDocuments';
import {useServices} from '../../services/ServicesContext';
import {createStyles} from '../../styles';
import {formatFileSize} from '../../utils/numbers';
import {PDF_MIME_TYPE} from './uploadLimits';

const PREVIEW_HEIGHT = 180;
// A larger file is downloaded only when the user opens it.
const MAX_PREVIEW_BYTES = 3 * 1024 * 1024;

function FilePreview({document}) {
  const styles = useStyles();
  const {PdfView} = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const {data: file, isLoading} = useDocumentFile(document);
  const viewProps = {onError: () => setHasFailed(true), style: styles.file};
  if (isLoading) {
    return <Shimmer width="100%" height={PREVIEW_HEIGHT} borderRadius={0} />;
  }
  if (!file || hasFailed) {
    return null;
  }
  return (
    <View aria-hidden style={styles.preview}>
      <View style={styles.page}>
        {document.mime === PDF_MIME_TYPE ? (
          <PdfView uri={file.uri} {...viewProps} />
        ) : (
          <Image source={{uri: file.uri}} {...viewProps} />
        )}
      </View>
    </View>
  );
}

export default function DocumentFileCard({document}) {
  const {t} = useTranslation('vault');
  const navigation = useNavigation();
  const format = document.mime.split('/').pop().toUpperCase();
  return (
    <Card
      isPadded={false}
      aria-label={t('detail.viewFile')}
      onPress={() =>
        navigation.navigate('DocumentViewer', {documentId: document.id})
      }>
      {document.size_bytes <= MAX_PREVIEW_BYTES && (
        <FilePreview key={document.file_key} document={document} />
      )}
      <ListRow
        hasChevron
        icon="eye-outline"
        title={t('detail.viewFile')}
        subtitle={`${format} · ${formatFileSize(document.size_bytes)}`}
      />
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  preview: {
    height: PREVIEW_HEIGHT,
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
  // An A4 page at full width, of which the preview shows the top.
  page: {width: '100%', aspectRatio: 210 / 297},
  file: {flex: 1},
}));
