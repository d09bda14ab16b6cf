import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, Touchable} from '../../components';
import {useIsShortWindow} from '../../hooks/useWindowSize';
import {createStyles} from '../../styles';
import {formatCount} from '../../utils/numbers';
import {getDocumentState} from './documentStates';

const STATUSES = ['valid', 'expiring_soon', 'expired'];

/** Counts the documents whose state has no tile: superseded, flagged or of unknown validity. */
export function countOtherDocuments(documents) {
  return documents.filter(
    document => !STATUSES.includes(getDocumentState(document)),
  ).length;
}

function StatusTile({status, count, isSelected, onPress}) {
  const {t} = useTranslation('vault');
  const styles = useStyles();
  const isCompact = useIsShortWindow();
  const figure = count === undefined ? '–' : formatCount(count);
  const label = t(`tiles.${status}`, {count: count ?? 0});
  return (
    <Touchable
      aria-label={`${figure} ${label}`}
      aria-selected={isSelected}
      accessibilityHint={t('tiles.hint')}
      onPress={onPress}
      style={[
        styles.tile,
        isCompact && styles.compactTile,
        isSelected && styles.selectedTile,
      ]}>
      <Text
        variant="figure"
        color={isSelected ? 'headerEnd' : 'onHeader'}
        maxFontSizeMultiplier={1.3}>
        {figure}
      </Text>
      <Text
        variant="caption"
        color={isSelected ? 'headerEnd' : 'onHeaderMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The count of each expiry status, without superseded or flagged certificates. A tile toggles the list's filter. */
export default function StatusTiles({documents, selectedStatus, onSelect}) {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {STATUSES.map(status => (
        <StatusTile
          key={status}
          status={status}
          count={
            documents?.filter(document => getDocumentState(document) === status)
              .length
          }
          isSelected={status === selectedStatus}
          onPress={() => onSelect(status === selectedStatus ? null : status)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  tiles: {flexDirection: 'row', gap: spacing.sm},
  tile: {
    flex: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.headerControl,
  },
  compactTile: {paddingTop: 2, paddingBottom: spacing.xs},
  selectedTile: {backgroundColor: colors.onHeader},
}));
