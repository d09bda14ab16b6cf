import {StyleSheet, View} from 'react-native';
import {Text, TextLink} from '../../components';
import {spacing} from '../../styles';

export default function AccountPrompt({question, actionLabel, onPress}) {
  return (
    <View style={styles.row}>
      <Text color="textSecondary">{question}</Text>
      <TextLink label={actionLabel} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
