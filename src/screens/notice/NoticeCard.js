import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, DeadlineBadge, IconText, Text} from '../../components';
import {createStyles} from '../../styles';
import {formatWholeMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import HighlightedText from './HighlightedText';
import {formatModality} from './noticeText';

/** A notice in a list. A search result also has highlights and a snippet. */
export default function NoticeCard({notice, header, onPress}) {
  const {t} = useTranslation('notice');
  const styles = useStyles();
  const {snippet} = notice;
  const showsMunicipality =
    notice.municipality_highlights?.length > 0 &&
    !joinParts(notice.agency, notice.unit_name).includes(notice.municipality);
  return (
    <Card onPress={onPress} style={styles.card}>
      {header}
      <Text variant="cardTitle" numberOfLines={4}>
        <HighlightedText text={notice.title} ranges={notice.title_highlights} />
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        <HighlightedText
          text={joinParts(notice.agency, notice.uf, formatModality(notice))}
          ranges={notice.agency_highlights}
        />
      </Text>
      {Boolean(notice.unit_name) && (
        <IconText icon="git-branch-outline" numberOfLines={2}>
          <HighlightedText
            text={notice.unit_name}
            ranges={notice.unit_highlights}
          />
        </IconText>
      )}
      {showsMunicipality && (
        <IconText icon="location-outline" numberOfLines={1}>
          <HighlightedText
            text={notice.municipality}
            ranges={notice.municipality_highlights}
          />
        </IconText>
      )}
      {snippet && (
        <View style={styles.snippet}>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {snippet.item_number !== null &&
              `${t('items.number', {number: snippet.item_number})}: `}
            <HighlightedText text={snippet.text} ranges={snippet.highlights} />
          </Text>
        </View>
      )}
      <View style={styles.footer}>
        <Text variant="bodyStrong">
          {notice.estimated_value
            ? formatWholeMoney(notice.estimated_value)
            : t('valueNotInformed')}
        </Text>
        <DeadlineBadge
          deadline={notice.proposal_deadline}
          status={notice.status}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  card: {gap: spacing.xs, paddingVertical: spacing.md},
  snippet: {
    marginVertical: 2,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.accent,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
