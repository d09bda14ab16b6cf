import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconText, ListCard, SectionTitle, Text} from '../../components';
import {createStyles} from '../../styles';

const COLUMN_FLEXES = [5, 5, 4];

export default function ImportInstructions() {
  const {t} = useTranslation('catalog');
  const styles = useStyles();
  const {title, message, sampleRows, tips} = t('import.instructions', {
    returnObjects: true,
  });
  return (
    <>
      <View style={styles.texts}>
        <SectionTitle title={title} />
        <Text color="textSecondary">{message}</Text>
      </View>
      <ListCard>
        {sampleRows.map((cells, rowIndex) => (
          <View
            key={cells[0]}
            style={[styles.row, rowIndex === 0 && styles.header]}>
            {cells.map((cell, columnIndex) => (
              <Text
                key={cell}
                variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
                style={{flex: COLUMN_FLEXES[columnIndex]}}>
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </ListCard>
      <View style={styles.texts}>
        {tips.map(tip => (
          <IconText
            key={tip}
            icon="checkmark-circle"
            iconColor="success"
            style={styles.tip}>
            {tip}
          </IconText>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  texts: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.sm, padding: spacing.md},
  header: {backgroundColor: colors.primaryTint},
  tip: {alignItems: 'flex-start'},
}));
