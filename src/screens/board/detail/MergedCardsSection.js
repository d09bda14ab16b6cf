import {useTranslation} from 'react-i18next';
import {
  Banner,
  ListCard,
  ListRow,
  SectionTitle,
  Text,
} from '../../../components';
import {formatDateTime} from '../../../utils/dates';
import {formatMoney} from '../../../utils/money';

function describeValues(card, t) {
  const textsByLabel = {
    [t('fields.bid_value')]: card.bid_value && formatMoney(card.bid_value),
    [t('fields.awarded_value')]:
      card.awarded_value && formatMoney(card.awarded_value),
    [t('assignee.label')]: card.assignee_name,
    [t('fields.reason')]: card.reason,
  };
  return Object.entries(textsByLabel)
    .filter(([, text]) => text)
    .map(([label, text]) => `${label}: ${text}`);
}

/** The last values of the cards that were merged into this one. */
export default function MergedCardsSection({mergedCards = []}) {
  const {t} = useTranslation('board');
  if (mergedCards.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('merged.title')} />
      <Banner message={t('merged.explanation')} />
      <ListCard>
        {mergedCards.map(card => (
          <ListRow
            key={card.id}
            icon="git-merge-outline"
            tone="neutral"
            title={t('merged.stage', {stage: t(`stages.${card.stage}`)})}
            subtitle={t('merged.date', {date: formatDateTime(card.merged_at)})}>
            {describeValues(card, t).map(line => (
              <Text key={line} variant="caption">
                {line}
              </Text>
            ))}
          </ListRow>
        ))}
      </ListCard>
    </>
  );
}
