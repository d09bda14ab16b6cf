import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useReadAlertSync} from '../../hooks/useAlerts';
import {useDeviceRegistration} from '../../hooks/useDeviceRegistration';
import i18n from '../../locales';
import {invalidateChangingQueries} from '../../offline/invalidation';
import {useServices} from '../../services/ServicesContext';
import {showToast} from '../../stores/toastStore';
import {openAlert} from './openAlert';

/** Registers the device, opens tapped pushes and announces foreground ones. */
export default function PushListener() {
  const {push} = useServices();
  const queryClient = useQueryClient();
  useDeviceRegistration();
  useReadAlertSync();

  useEffect(
    () =>
      push.onMessage(({title, data, isOpened}) => {
        const openTarget = () =>
          openAlert(queryClient, {...data, id: data.alert_id});
        // The change that a push reports can be on any open screen or list.
        invalidateChangingQueries(queryClient);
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
    [push, queryClient],
  );

  return null;
}
