import {formatDate, formatDay, formatTime} from '../../utils/dates';

const RUNNING_STATUSES = ['open', 'challenged'];
const ADVERSE_STATUSES = ['suspended', 'revoked'];

function describeDeadlineChange(
  {previous_deadline: previous, new_deadline: next},
  t,
) {
  if (!next) {
    return t('timeline.deadlineRemoved');
  }
  if (!previous) {
    return t('timeline.deadlineSet', {next: formatDay(next)});
  }
  const format =
    formatDate(previous) === formatDate(next) ? formatTime : formatDay;
  const isPostponed = Date.parse(next) > Date.parse(previous);
  return t(
    isPostponed ? 'timeline.deadlinePostponed' : 'timeline.deadlineAdvanced',
    {previous: format(previous), next: format(next)},
  );
}

function describeEvent(event, t) {
  switch (event.type) {
    case 'deadline_changed':
      return {title: describeDeadlineChange(event, t)};
    case 'challenge':
      return {
        title: t('timeline.challenge'),
        subtitle: event.detail,
        state: 'error',
      };
    case 'file_added':
    case 'file_replaced':
      return {title: t(`timeline.${event.type}`), subtitle: event.detail};
    default:
      return {
        title: t([
          `timeline.status.${event.detail}`,
          `common:noticeStatus.${event.new_status}`,
        ]),
        state: ADVERSE_STATUSES.includes(event.new_status) ? 'error' : 'done',
      };
  }
}

/** The files of the tender's other records are not known here, so they count as available. */
function canOpenFile({notice_id: noticeId, attachment_id: fileId}, notice) {
  const isAvailable = file => file.id === fileId && file.is_downloadable;
  return (
    Boolean(fileId) &&
    (noticeId !== notice.id || notice.attachments.some(isAvailable))
  );
}

function listDeadlines(notice, t) {
  const challengeKey = notice.is_challenge_deadline_estimated
    ? 'timeline.estimatedChallengeDeadline'
    : 'timeline.challengeDeadline';
  return [
    {
      key: 'challengeDeadline',
      at: notice.challenge_deadline,
      title: t(challengeKey, {context: notice.challenge_deadline_source}),
    },
    {
      key: 'proposalDeadline',
      at: notice.proposal_deadline,
      title: t('timeline.proposalDeadline'),
    },
  ].filter(({at}) => Date.parse(at) > Date.parse(notice.published_at));
}

/**
 * Merges the events and the deadlines in time order. The deadlines of a
 * suspended or revoked notice no longer apply.
 *
 * @param {import('../../api/schema').NoticeDetail} notice
 */
export function buildTimelineEntries(notice, t, openFile) {
  const publication = {
    key: 'published',
    at: notice.published_at,
    title: t('timeline.published'),
  };
  const changes = notice.events
    .filter(event => event.type !== 'published')
    .map(event => ({
      key: event.id,
      at: event.at,
      ...describeEvent(event, t),
      onPress: canOpenFile(event, notice)
        ? () =>
            openFile({
              noticeId: event.notice_id,
              attachmentId: event.attachment_id,
            })
        : undefined,
    }));
  const deadlines = ADVERSE_STATUSES.includes(notice.status)
    ? []
    : listDeadlines(notice, t);
  const isPastEntry = ({at}) => Date.parse(at) <= Date.now();

  const pastEntries = [
    publication,
    ...deadlines.filter(isPastEntry),
    ...changes,
  ].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
  const upcomingEntries = deadlines
    .filter(
      deadline =>
        !isPastEntry(deadline) && RUNNING_STATUSES.includes(notice.status),
    )
    .map((deadline, index) => ({
      ...deadline,
      state: index === 0 ? 'current' : 'upcoming',
    }));

  return [...pastEntries, ...upcomingEntries].map(({at, ...entry}) => ({
    ...entry,
    date: formatDay(at),
  }));
}
