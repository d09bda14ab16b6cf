import {useTranslation} from 'react-i18next';
import {IconText, Shimmer} from '../../components';
import {usePortalStatus} from '../../hooks/usePortalStatus';
import {formatRelativeTime} from '../../utils/dates';

export default function PortalStatus() {
  const {t} = useTranslation('feed');
  const {data: status, isFetching} = usePortalStatus();

  if (!status) {
    return isFetching ? (
      <Shimmer width={180} height={16} />
    ) : (
      <IconText icon="help-circle-outline">{t('portals.unknown')}</IconText>
    );
  }
  if (!status.last_read_at) {
    return <IconText icon="time-outline">{t('portals.neverRead')}</IconText>;
  }
  const time = formatRelativeTime(status.last_read_at);
  return status.is_delayed ? (
    <IconText icon="alert-circle" color="warning">
      {t('portals.delayed', {time})}
    </IconText>
  ) : (
    <IconText icon="checkmark-circle" iconColor="success">
      {t('portals.updated', {time})}
    </IconText>
  );
}
