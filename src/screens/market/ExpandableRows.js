import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, SectionTitle, Text, TextLink} from '../../components';
import {createStyles} from '../../styles';

/** A titled card that shows its first `collapsedCount` rows, and the rest on request. */
export default function ExpandableRows({
  title,
  subtitle,
  footnote,
  rows,
  collapsedCount,
}) {
  const {t} = useTranslation('market');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  // A link that reveals one row would take that row's space.
  const isCollapsed = !isExpanded && rows.length > collapsedCount + 1;
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.heading}>
        <SectionTitle title={title} />
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {isCollapsed ? rows.slice(0, collapsedCount) : rows}
      {isCollapsed && (
        <TextLink
          icon="chevron-down"
          label={t('showMore', {count: rows.length - collapsedCount})}
          onPress={() => setIsExpanded(true)}
          style={styles.link}
        />
      )}
      {Boolean(footnote) && (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {paddingBottom: spacing.sm},
  heading: {gap: 2, padding: spacing.lg, paddingBottom: spacing.xs},
  link: {paddingHorizontal: spacing.lg},
  footnote: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
}));
