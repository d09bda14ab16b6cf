import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {MATCHES_KEY} from '../../hooks/matchesKey';
import {useInvalidateAlerts, useOpenedAlertSync} from '../../hooks/useAlerts';
import {useDeviceRegistration} from '../../hooks/useDeviceRegistration';
import i18n from '../../locales';
import {useServices} from '../../services/ServicesContext';
import {showToast} from '../../stores/toastStore';
import {openAlert} from './openAlert';

/** Registers the device, opens tapped pushes and announces foreground ones. */
export default function PushListener() {
  const {push} = useServices();
  const queryClient = useQueryClient();
  const invalidateAlerts = useInvalidateAlerts();
  useDeviceRegistration();
  useOpenedAlertSync();

  useEffect(
    () =>
      push.onMessage(({title, data, isOpened}) => {
        const openTarget = () =>
          openAlert(queryClient, {...data, id: data.alert_id});
        invalidateAlerts();
        if (data.kind === 'new_match') {
          queryClient.invalidateQueries({queryKey: MATCHES_KEY});
        }
        if (isOpened) {
          openTarget();
        } else {
          showToast({
            message: title,
            actionLabel: i18n.t('alerts:open'),
            onAction: openTarget,
          });
        }
      }),
    [invalidateAlerts, push, queryClient],
  );

  return null;
}
