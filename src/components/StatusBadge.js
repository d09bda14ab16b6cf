import {useTranslation} from 'react-i18next';
import Badge from './Badge';

const STATUS_TONES = {
  open: 'success',
  challenged: 'warning',
  suspended: 'warning',
  closed: 'neutral',
  awarded: 'primary',
  revoked: 'error',
};

export default function StatusBadge({status, style}) {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`noticeStatus.${status}`)}
      tone={STATUS_TONES[status]}
      style={style}
    />
  );
}
