import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, ListRow, Text} from '../../../components';
import {spacing} from '../../../styles';
import {formatValue} from '../../../utils/pricing/valueText';
import {joinParts} from '../../../utils/text';
import {WarningLabels} from '../Warnings';

function ValueText({value, isConflict}) {
  const {t} = useTranslation('priceSheetFile');
  const {field} = value;
  if (field === 'is_removed') {
    return <Text variant="caption">{t('change.removed')}</Text>;
  }
  const [current, file] = [value.current_value, value.file_value].map(text =>
    text ? formatValue(field, text) : t('priceSheet:blank'),
  );
  const replacementKey = value.current_value ? 'replaced' : 'filled';
  return (
    <Text variant="caption" color="textSecondary">
      {`${t(`priceSheet:fields.${field}`)}: `}
      <Text variant="captionStrong">
        {t(`change.${isConflict ? 'conflict' : replacementKey}`, {
          current,
          file,
        })}
      </Text>
      {value.is_rounded && ` ${t('change.rounded')}`}
    </Text>
  );
}

export default function ChangeRow({change, isConflict}) {
  const {t} = useTranslation('priceSheetFile');
  return (
    <ListRow
      accessible
      title={joinParts(
        t('priceSheet:item', {number: change.item_number}),
        change.description,
      )}
      titleLines={1}
      trailing={change.is_added && <Badge label={t('change.added')} />}>
      <View style={styles.values}>
        {change.values.map(value => (
          <ValueText key={value.field} value={value} isConflict={isConflict} />
        ))}
        <WarningLabels warnings={change.warnings} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  values: {gap: spacing.xs, marginTop: spacing.xs},
});
