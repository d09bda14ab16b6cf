import {useTranslation} from 'react-i18next';
import {Card, IconText, ListRow, Text} from '../../components';
import {openRoute} from '../../navigation/openRoute';
import {createStyles} from '../../styles';
import {formatDay, formatTime, getDaysUntil} from '../../utils/dates';

const KIND_APPEARANCES = {
  proposal_deadline: {icon: 'calendar-outline', tone: 'primary'},
  challenge_deadline: {icon: 'flag-outline', tone: 'warning'},
  document_expiry: {icon: 'document-text-outline', tone: 'error'},
};

function openEntry(entry) {
  const target = entry.document_id
    ? {name: 'DocumentDetail', params: {documentId: entry.document_id}}
    : {
        name: 'OpportunityDetail',
        params: {opportunityId: entry.opportunity_id},
      };
  openRoute({...target, organizationId: entry.org_id});
}

export default function AgendaEntryCard({entry, hasOrganizationName}) {
  const {t} = useTranslation('agenda');
  const styles = useStyles();
  const {icon, tone} = KIND_APPEARANCES[entry.kind];
  const description =
    getDaysUntil(entry.due_date) < 0
      ? t('expiredOn', {date: formatDay(entry.due_date)})
      : t(`kinds.${entry.kind}`, {
          time: entry.due_at && formatTime(entry.due_at),
        });

  return (
    <Card isPadded={false} onPress={() => openEntry(entry)}>
      <ListRow hasChevron icon={icon} tone={tone} title={entry.title}>
        {Boolean(entry.agency) && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {entry.agency}
          </Text>
        )}
        <Text variant="captionStrong" color={tone} style={styles.description}>
          {description}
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
