import {useTranslation} from 'react-i18next';
import {ListCard, ListRow, SectionTitle} from '../../../components';
import {formatDateTime, formatDay, toBrasiliaTime} from '../../../utils/dates';

function getTone(deadline, upcomingTone) {
  return deadline && toBrasiliaTime(deadline).isAfter()
    ? upcomingTone
    : 'neutral';
}

export default function DeadlineSection({notice}) {
  const {t} = useTranslation('board');
  const {
    challenge_deadline: challengeDeadline,
    proposal_deadline: proposalDeadline,
  } = notice;
  return (
    <>
      <SectionTitle title={t('detail.deadlines')} />
      <ListCard>
        {challengeDeadline && (
          <ListRow
            icon="flag-outline"
            tone={getTone(challengeDeadline, 'warning')}
            title={t('detail.challengeDeadline', {
              date: notice.is_challenge_deadline_estimated
                ? formatDay(challengeDeadline)
                : formatDateTime(challengeDeadline),
            })}
            subtitle={t(
              notice.is_challenge_deadline_estimated
                ? 'detail.estimated'
                : 'detail.brasiliaTime',
            )}
          />
        )}
        <ListRow
          icon="calendar-outline"
          tone={getTone(proposalDeadline, 'primary')}
          title={
            proposalDeadline
              ? t('detail.proposalDeadline', {
                  date: formatDateTime(proposalDeadline),
                })
              : t('detail.noDeadline')
          }
          subtitle={proposalDeadline && t('detail.brasiliaTime')}
        />
      </ListCard>
    </>
  );
}
