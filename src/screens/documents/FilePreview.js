import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {
  ActionBar,
  Button,
  Header,
  IconTile,
  QueryView,
  Screen,
  Text,
} from '../../components';
import {useServices} from '../../services/ServicesContext';
import {showToast} from '../../stores/toastStore';
import {createStyles, useTheme} from '../../styles';
import {formatFileSize} from '../../utils/numbers';

function Progress() {
  const {t} = useTranslation('documents');
  const styles = useStyles();
  return (
    <View style={styles.centered}>
      <ActivityIndicator size="large" color={useTheme().colors.primary} />
      <Text color="textSecondary">{t('file.generating')}</Text>
    </View>
  );
}

function FileSummary({file, icon}) {
  const styles = useStyles();
  return (
    <View style={styles.centered}>
      <IconTile icon={icon} tone="success" size={72} />
      <Text variant="heading" align="center">
        {file.name}
      </Text>
      <Text color="textSecondary">{formatFileSize(file.sizeBytes)}</Text>
    </View>
  );
}

function FileActions({file}) {
  const {t} = useTranslation('documents');
  const {files, share} = useServices();
  const onError = () => showToast({message: t('file.saveFailed')});
  const shareMutation = useMutation({
    mutationFn: () => share.shareFile(file),
    onError,
  });
  const saveMutation = useMutation({
    mutationFn: () => files.save(file),
    onSuccess: isSaved => isSaved && showToast({message: t('file.saved')}),
    onError,
  });
  return (
    <ActionBar>
      <Button
        isExpanded
        variant="secondary"
        label={t('common:actions.share')}
        onPress={() => shareMutation.mutate()}
      />
      <Button
        isExpanded
        icon="download-outline"
        label={t('common:actions.save')}
        isBusy={saveMutation.isPending}
        onPress={() => saveMutation.mutate()}
      />
    </ActionBar>
  );
}

/** A screen that shows the file of `query`, to be shared or saved. */
export default function FilePreview({title, query, banner, actions}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {PdfView} = useServices();
  const [position, setPosition] = useState(null);
  const [hasViewerFailed, setHasViewerFailed] = useState(false);

  function renderFile(file) {
    const isPdf = file.name.endsWith('.pdf');
    return (
      <>
        {banner}
        {isPdf && !hasViewerFailed ? (
          <PdfView
            uri={file.uri}
            onLoad={pageCount => setPosition({page: 1, pageCount})}
            onPageChange={(page, pageCount) => setPosition({page, pageCount})}
            onError={() => setHasViewerFailed(true)}
            style={styles.pdf}
          />
        ) : (
          <FileSummary
            file={file}
            icon={isPdf ? 'document-text-outline' : 'grid-outline'}
          />
        )}
        <FileActions file={file} />
      </>
    );
  }

  return (
    <Screen>
      <Header
        hasBack
        title={title}
        actions={actions}
        eyebrow={position && t('vault:viewer.page', position)}
      />
      <QueryView query={query} skeleton={<Progress />}>
        {renderFile}
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  centered: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  pdf: {flex: 1, backgroundColor: colors.surfaceMuted},
}));
