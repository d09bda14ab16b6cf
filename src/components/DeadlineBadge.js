import {useTranslation} from 'react-i18next';
import {
  formatDateTime,
  formatDay,
  formatTime,
  getDaysUntil,
  toBrasiliaTime,
} from '../utils/dates';
import Badge from './Badge';
import StatusBadge from './StatusBadge';

const COUNTDOWN_DAYS = 3;
const COUNTDOWN_STATUSES = ['open', 'challenged'];

function describeDeadline(deadline, isCompact, t) {
  if (!deadline) {
    return {tone: 'neutral', label: t('deadline.none')};
  }
  if (toBrasiliaTime(deadline).isBefore()) {
    return {tone: 'neutral', label: t('deadline.passed')};
  }
  const dayCount = getDaysUntil(deadline);
  const context = isCompact ? 'compact' : undefined;
  if (dayCount === 0) {
    const time = formatTime(deadline);
    return {tone: 'error', label: t('deadline.today', {time})};
  }
  if (dayCount <= COUNTDOWN_DAYS) {
    return {
      tone: 'warning',
      label: t('deadline.inDays', {count: dayCount, context}),
    };
  }
  return {
    tone: 'primary',
    label: isCompact ? formatDay(deadline) : formatDateTime(deadline),
  };
}

export default function DeadlineBadge({
  deadline,
  status = 'open',
  isCompact,
  style,
}) {
  const {t} = useTranslation();
  if (!COUNTDOWN_STATUSES.includes(status)) {
    return <StatusBadge status={status} style={style} />;
  }
  return <Badge {...describeDeadline(deadline, isCompact, t)} style={style} />;
}
