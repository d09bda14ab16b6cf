import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Icon,
  IconButton,
  OptionSheet,
  Shimmer,
  Text,
  TextLink,
  Touchable,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useExportSearch} from '../../hooks/useSearch';
import {useIsNarrowWindow} from '../../hooks/useWindowSize';
import {startShortlist} from '../../stores/shortlistStore';
import {showErrorToast} from '../../stores/toastStore';
import {spacing} from '../../styles';
import {getToday} from '../../utils/dates';
import {formatCount} from '../../utils/numbers';

const DATE_ORDERS = ['newest', 'deadline'];

function ResultCount({query}) {
  const {t} = useTranslation('search');
  if (!query.data) {
    return query.isLoading ? (
      <Shimmer width={96} style={styles.countShimmer} />
    ) : null;
  }
  const {count, is_capped: isCapped} = query.data;
  return (
    <Text variant="bodyStrong" aria-live="polite">
      {t(isCapped ? 'cappedCount' : 'count', {
        count,
        total: formatCount(count),
      })}
    </Text>
  );
}

function ExportButton({params}) {
  const {t} = useTranslation('search');
  const spreadsheetExport = useExportSearch();
  const menu = useDisclosure();

  function exportSpreadsheet() {
    spreadsheetExport.mutate(
      {params, fileName: t('export.fileName', {date: getToday()})},
      {onError: error => showErrorToast(error, 'search')},
    );
  }

  const options = [
    {
      value: 'shortlist',
      icon: 'document-text-outline',
      label: t('shortlist:start'),
      description: t('export.shortlistHint'),
    },
    {
      value: 'spreadsheet',
      icon: 'grid-outline',
      label: t('export.action'),
      description: t('export.spreadsheetHint'),
    },
  ];

  return (
    <>
      <IconButton
        icon="share-outline"
        color="primary"
        label={t('export.title')}
        isBusy={spreadsheetExport.isPending}
        onPress={menu.open}
        style={styles.exportButton}
      />
      <OptionSheet
        isOpen={menu.isOpen}
        title={t('export.title')}
        options={options}
        onSelect={value =>
          value === 'shortlist' ? startShortlist() : exportSpreadsheet()
        }
        onClose={menu.close}
      />
    </>
  );
}

export default function ResultsToolbar({
  params,
  countQuery,
  order,
  canExport,
  saveAction,
  onOrderChange,
}) {
  const {t} = useTranslation('search');
  const orderSheet = useDisclosure();
  const isNarrow = useIsNarrowWindow();
  const orders = params.q ? ['relevance', ...DATE_ORDERS] : DATE_ORDERS;
  return (
    <View style={styles.toolbar}>
      <Touchable
        accessibilityHint={t('order.title')}
        onPress={orderSheet.open}
        style={styles.summary}>
        <ResultCount query={countQuery} />
        <View style={styles.order}>
          <Text variant="caption" color="textSecondary">
            {t(`order.${order}.label`)}
          </Text>
          <Icon name="chevron-down" size={13} />
        </View>
      </Touchable>
      {saveAction && (
        <TextLink
          icon="notifications-outline"
          label={t(
            `save.${isNarrow ? 'shortAction' : 'action'}.${saveAction.mode}`,
          )}
          aria-label={t(`save.action.${saveAction.mode}`)}
          onPress={saveAction.onPress}
          style={styles.saveLink}
        />
      )}
      {canExport && <ExportButton params={{...params, order}} />}
      <OptionSheet
        isOpen={orderSheet.isOpen}
        title={t('order.title')}
        options={orders.map(value => ({
          value,
          label: t(`order.${value}.label`),
          description: t(`order.${value}.description`),
        }))}
        value={order}
        onSelect={onOrderChange}
        onClose={orderSheet.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.xs,
  },
  summary: {minHeight: 44, marginRight: 'auto', justifyContent: 'center'},
  countShimmer: {marginVertical: 3},
  order: {flexDirection: 'row', alignItems: 'center', gap: 2},
  saveLink: {flexShrink: 1},
  exportButton: {marginRight: -spacing.sm},
});
