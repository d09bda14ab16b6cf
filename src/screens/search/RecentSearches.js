import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipRow, Text, TextLink} from '../../components';
import {spacing} from '../../styles';

export default function RecentSearches({texts, onSelect, onClear}) {
  const {t} = useTranslation('search');
  return (
    <View>
      <View style={styles.titleRow}>
        <Text role="heading" variant="bodyStrong">
          {t('recent.title')}
        </Text>
        <TextLink
          label={t('common:actions.clear')}
          aria-label={t('recent.clear')}
          onPress={onClear}
        />
      </View>
      <ChipRow>
        {texts.map(text => (
          <Chip
            key={text}
            icon="time-outline"
            label={text}
            onPress={() => onSelect(text)}
            style={styles.chip}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
  },
  chip: {maxWidth: 240},
});
