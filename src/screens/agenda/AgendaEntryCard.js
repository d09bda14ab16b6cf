import {useTranslation} from 'react-i18next';
import {Card, IconText, ListRow, Text} from '../../components';
import {openRoute} from '../../navigation/openRoute';
import {createStyles} from '../../styles';
import {formatDay, formatTime, getDaysUntil} from '../../utils/dates';
import {formatBuyer} from '../notice/noticeText';

const KIND_APPEARANCES = {
  proposal_deadline: {icon: 'calendar-outline', tone: 'primary'},
  challenge_deadline: {icon: 'flag-outline', tone: 'warning'},
  document_expiry: {icon: 'time-outline', tone: 'warning'},
};
const OVERDUE_APPEARANCE = {icon: 'alert-circle-outline', tone: 'error'};

function openEntry(entry) {
  const target = entry.document_id
    ? {name: 'DocumentDetail', params: {documentId: entry.document_id}}
    : {
        name: 'OpportunityDetail',
        params: {opportunityId: entry.opportunity_id},
      };
  openRoute({...target, organizationId: entry.org_id, originName: 'Agenda'});
}

function describeEntry({kind, due_date: date, due_at: instant}, t) {
  if (getDaysUntil(date) < 0) {
    return t('expiredOn', {date: formatDay(date)});
  }
  if (kind === 'challenge_deadline' && !instant) {
    return t('kinds.challenge_deadline_estimated');
  }
  return t(`kinds.${kind}`, {time: instant && formatTime(instant)});
}

export default function AgendaEntryCard({entry, hasOrganizationName}) {
  const {t} = useTranslation('agenda');
  const styles = useStyles();
  const {icon, tone} =
    getDaysUntil(entry.due_date) < 0
      ? OVERDUE_APPEARANCE
      : KIND_APPEARANCES[entry.kind];

  return (
    <Card isPadded={false} onPress={() => openEntry(entry)}>
      <ListRow hasChevron icon={icon} tone={tone} title={entry.title}>
        {Boolean(entry.agency) && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {formatBuyer(entry)}
          </Text>
        )}
        <Text variant="captionStrong" color={tone} style={styles.description}>
          {describeEntry(entry, t)}
        </Text>
      </ListRow>
      {hasOrganizationName && (
        <IconText
          icon="business-outline"
          iconColor="primary"
          color="text"
          numberOfLines={1}
          style={styles.organization}>
          {entry.legal_name}
        </IconText>
      )}
    </Card>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  description: {marginTop: 2},
  organization: {
    marginHorizontal: spacing.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
