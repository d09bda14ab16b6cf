import {useTranslation} from 'react-i18next';
import {ListCard, ListRow, SectionTitle} from '../../../components';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useRole} from '../../../hooks/useSession';
import {formatDateTime, formatDay, toBrasiliaTime} from '../../../utils/dates';
import {OPEN_STAGES} from '../../../utils/stages';
import ContractEndRow from '../../tasks/ContractEndRow';
import ChallengeDeadlineSheet from './ChallengeDeadlineSheet';

function getTone(deadline, upcomingTone) {
  return deadline && toBrasiliaTime(deadline).isAfter()
    ? upcomingTone
    : 'neutral';
}

function ChallengeRow({notice, onPress}) {
  const {t} = useTranslation('board');
  const {
    challenge_deadline: deadline,
    is_challenge_deadline_estimated: isEstimated,
    // A card that was cached by an earlier version has no source.
    challenge_deadline_source: source = isEstimated ? 'estimate' : 'portal',
  } = notice;
  const formatDeadline = isEstimated ? formatDay : formatDateTime;
  return (
    <ListRow
      icon="flag-outline"
      tone={getTone(deadline, 'warning')}
      title={
        deadline
          ? t('detail.challengeDeadline', {date: formatDeadline(deadline)})
          : t('challenge.set')
      }
      subtitle={
        deadline &&
        t(`challenge.sources.${source}`, {
          context: isEstimated ? 'counted' : undefined,
        })
      }
      onPress={onPress}
    />
  );
}

export default function DeadlineSection({card}) {
  const {t} = useTranslation('board');
  const {canEdit} = useRole();
  const sheet = useDisclosure();
  const {notice} = card;
  const proposalDeadline = notice.proposal_deadline;
  const canSetDeadline = canEdit && OPEN_STAGES.includes(card.stage);
  return (
    <>
      <SectionTitle title={t('detail.deadlines')} />
      <ListCard>
        {card.stage === 'awarded' && <ContractEndRow card={card} />}
        {Boolean(notice.challenge_deadline || canSetDeadline) && (
          <ChallengeRow
            notice={notice}
            onPress={canSetDeadline ? sheet.open : undefined}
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
      {sheet.isOpen && (
        <ChallengeDeadlineSheet card={card} onClose={sheet.close} />
      )}
    </>
  );
}
