import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  Button,
  Card,
  Header,
  IconText,
  ListRow,
  OfflineBanner,
  Screen,
  ScreenScroll,
} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {usePriceSheet} from '../../../hooks/usePriceSheet';
import {useExportPriceSheet} from '../../../hooks/usePriceSheetFile';
import {useRole} from '../../../hooks/useSession';
import {useSpreadsheetPicker} from '../../../hooks/useSpreadsheetPicker';
import {showErrorToast} from '../../../stores/toastStore';
import {spacing} from '../../../styles';
import {getToday} from '../../../utils/dates';
import ImportPreview from './ImportPreview';

/** `name` is the key of the card's texts. */
function ActionCard({name, icon, ...buttonProps}) {
  const {t} = useTranslation('priceSheetFile');
  const {title, tips, action} = t(name, {returnObjects: true});
  return (
    <Card isPadded={false}>
      <ListRow icon={icon} title={title} />
      <View style={styles.body}>
        {tips.map(tip => (
          <IconText
            key={tip}
            icon="checkmark-circle"
            iconColor="success"
            variant="body"
            style={styles.tip}>
            {tip}
          </IconText>
        ))}
        <Button label={action} style={styles.action} {...buttonProps} />
      </View>
    </Card>
  );
}

export default function FileScreen({route}) {
  const {opportunityId} = route.params;
  const {t} = useTranslation('priceSheetFile');
  const {canEdit} = useRole();
  const isOnline = useIsOnline();
  const {pendingCount} = usePriceSheet(opportunityId);
  const {file, pickFile} = useSpreadsheetPicker();
  const sheetExport = useExportPriceSheet(opportunityId);
  // The server's sheet lacks the edits that are still queued.
  const isBlocked = !isOnline || pendingCount > 0;

  function exportSheet() {
    sheetExport.mutate(t('fileName', {date: getToday()}), {
      onError: error => showErrorToast(error, 'priceSheetFile'),
    });
  }

  if (file) {
    return (
      <ImportPreview
        key={file.uri}
        opportunityId={opportunityId}
        file={file}
        onPickFile={pickFile}
      />
    );
  }
  return (
    <Screen>
      <Header hasBack title={t('title')} />
      <OfflineBanner message={t('offline')} />
      <ScreenScroll>
        {isOnline && pendingCount > 0 && <Banner message={t('pending')} />}
        <ActionCard
          name="export"
          icon="share-outline"
          disabled={isBlocked}
          isBusy={sheetExport.isPending}
          onPress={exportSheet}
        />
        {canEdit && (
          <ActionCard
            name="import"
            icon="folder-open-outline"
            variant="secondary"
            disabled={isBlocked}
            onPress={pickFile}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  tip: {alignItems: 'flex-start'},
  action: {marginTop: spacing.sm},
});
