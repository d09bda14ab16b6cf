import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipRow, IconTile, Text, Touchable} from '../../components';
import {createStyles} from '../../styles';

const TIPS = [
  {name: 'place', icon: 'location-outline', isQuery: true},
  {name: 'phrase', icon: 'text-outline', isQuery: true},
  {name: 'alternative', icon: 'git-branch-outline', isQuery: true},
  {name: 'exclusion', icon: 'remove-circle-outline', isQuery: true},
  {name: 'reference', icon: 'link-outline', isQuery: false},
];

function SearchTip({tip: {name, icon, isQuery}, onSelect}) {
  const {t} = useTranslation('search');
  const styles = useStyles();
  const example = t(`tips.${name}.example`);
  const onPress = isQuery ? () => onSelect(example) : undefined;
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.tip}>
      <IconTile icon={icon} size={36} />
      <View>
        <Text variant="label">{example}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`tips.${name}.meaning`)}
        </Text>
      </View>
    </Container>
  );
}

/** Examples of the query syntax. `onSelect` receives the pressed example. */
export default function SearchTips({onSelect}) {
  const {t} = useTranslation('search');
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="bodyStrong">
        {t('tips.title')}
      </Text>
      <ChipRow>
        {TIPS.map(tip => (
          <SearchTip key={tip.name} tip={tip} onSelect={onSelect} />
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  section: {alignSelf: 'stretch', gap: spacing.sm},
  tip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
