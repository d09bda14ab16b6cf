import {useTranslation} from 'react-i18next';
import {Card, IconText, ListRow, Text} from '../../components';
import {createStyles} from '../../styles';
import {formatDay, formatTime, getDaysUntil} from '../../utils/dates';
import {formatDueTime, isOverdue} from '../../utils/tasks';
import {joinParts} from '../../utils/text';
import {formatBuyer} from '../notice/noticeText';

const KIND_APPEARANCES = {
  proposal_deadline: {icon: 'calendar-outline', tone: 'primary'},
  challenge_deadline: {icon: 'flag-outline', tone: 'warning'},
  challenge_deadline_estimated: {icon: 'flag-outline', tone: 'warning'},
  session: {icon: 'hammer-outline', tone: 'primary'},
  task: {icon: 'checkbox-outline', tone: 'primary'},
  contract_end: {icon: 'ribbon-outline', tone: 'success'},
  register_end: {icon: 'ribbon-outline', tone: 'success'},
  document_expiry: {icon: 'time-outline', tone: 'warning'},
};
const OVERDUE_APPEARANCE = {icon: 'alert-circle-outline', tone: 'error'};

/** Returns a key of KIND_APPEARANCES. */
function getKind({kind, stage, due_at}) {
  if (kind === 'proposal_deadline' && stage === 'submitted') {
    return 'session';
  }
  return kind === 'challenge_deadline' && !due_at
    ? 'challenge_deadline_estimated'
    : kind;
}

function isEntryOverdue(entry) {
  return entry.task_id ? isOverdue(entry) : getDaysUntil(entry.due_date) < 0;
}

function describeEntry(entry, t) {
  if (!isEntryOverdue(entry)) {
    const time = entry.due_at && formatTime(entry.due_at);
    return t(`kinds.${getKind(entry)}`, {time});
  }
  return entry.task_id
    ? joinParts(t('tasks:due.overdue'), formatDueTime(entry.due_at))
    : t('expiredOn', {date: formatDay(entry.due_date)});
}

export default function AgendaEntryCard({entry, hasOrganizationName, onOpen}) {
  const {t} = useTranslation('agenda');
  const styles = useStyles();
  const {icon, tone} = isEntryOverdue(entry)
    ? OVERDUE_APPEARANCE
    : KIND_APPEARANCES[getKind(entry)];
  const context = entry.task_id ? entry.title : formatBuyer(entry);

  return (
    <Card isPadded={false} onPress={() => onOpen(entry)}>
      <ListRow
        hasChevron
        icon={icon}
        tone={tone}
        title={entry.task_title ?? entry.title}>
        {Boolean(context) && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {context}
          </Text>
        )}
        <Text variant="captionStrong" color={tone} style={styles.description}>
          {describeEntry(entry, t)}
        </Text>
        {Boolean(entry.assignee_name) && (
          <IconText icon="person-outline" numberOfLines={1}>
            {entry.assignee_name}
          </IconText>
        )}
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
