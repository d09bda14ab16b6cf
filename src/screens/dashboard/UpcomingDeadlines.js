import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  ListCard,
  ListRow,
  SectionTitle,
  Text,
  TextLink,
} from '../../components';
import {spacing} from '../../styles';
import {formatDateTime, formatDay} from '../../utils/dates';
import {joinParts} from '../../utils/text';
import {useOpenCard} from '../board/useOpenCard';

const DEADLINE_APPEARANCES = {
  challenge: {icon: 'flag-outline', tone: 'warning'},
  proposal: {icon: 'calendar-outline', tone: 'primary'},
};

function DeadlineRow({deadline}) {
  const {t} = useTranslation('dashboard');
  const openCard = useOpenCard();
  const date = deadline.is_estimated
    ? t('deadlines.estimated', {date: formatDay(deadline.at)})
    : formatDateTime(deadline.at);
  return (
    <ListRow
      {...DEADLINE_APPEARANCES[deadline.kind]}
      title={t(`board:detail.${deadline.kind}Deadline`, {date})}
      onPress={() => openCard({id: deadline.opportunity_id})}>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {joinParts(deadline.municipality, deadline.title)}
      </Text>
    </ListRow>
  );
}

export default function UpcomingDeadlines({deadlines, onOpenFigure}) {
  const {t} = useTranslation('dashboard');
  return (
    <>
      <SectionTitle
        title={t('deadlines.title')}
        trailing={
          deadlines.length > 0 && (
            <TextLink
              label={t('common:actions.seeAll')}
              onPress={() => onOpenFigure('deadlines')}
              style={styles.link}
            />
          )
        }
      />
      <ListCard>
        {deadlines.map(deadline => (
          <DeadlineRow
            key={`${deadline.opportunity_id}/${deadline.kind}`}
            deadline={deadline}
          />
        ))}
        {deadlines.length === 0 && (
          <ListRow
            icon="calendar-outline"
            tone="neutral"
            title={t('deadlines.emptyTitle')}
            subtitle={t('deadlines.emptyMessage')}
          />
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({link: {marginVertical: -spacing.md}});
