import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, DeadlineBadge, Text} from '../../components';
import {spacing} from '../../styles';
import {formatWholeMoney} from '../../utils/money';
import HighlightedText from './HighlightedText';
import {joinParts} from './noticeText';

/** A notice in a list. A search result also has highlights and a snippet. */
export default function NoticeCard({notice, header, onPress}) {
  const {t} = useTranslation('notice');
  const {snippet} = notice;
  return (
    <Card onPress={onPress} style={styles.card}>
      {header}
      <Text variant="cardTitle" numberOfLines={4}>
        <HighlightedText text={notice.title} ranges={notice.title_highlights} />
      </Text>
      {snippet && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {snippet.item_number !== null &&
            `${t('items.number', {number: snippet.item_number})}: `}
          <HighlightedText text={snippet.text} ranges={snippet.highlights} />
        </Text>
      )}
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        <HighlightedText
          text={joinParts(notice.agency, notice.uf, notice.modality)}
          ranges={notice.agency_highlights}
        />
      </Text>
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

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: spacing.md},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
