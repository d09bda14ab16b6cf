import {useIsRestoring, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import i18n from '../locales';
import {describeRefusal, MUTATION_HANDLERS} from '../offline/mutationHandlers';
import {startQueueSender} from '../offline/queueSender';
import {isActiveScope} from '../stores/sessionStore';
import {showToast} from '../stores/toastStore';
import {openRoute} from './openRoute';

function showRefusalToast(entry, error) {
  showToast({
    message: `${i18n.t(`board:unsent.refused.${entry.kind}`)} ${describeRefusal(entry, error)}`,
    actionLabel: i18n.t('board:unsent.review'),
    targetRouteName: 'UnsentChanges',
    onAction: () => openRoute({name: 'UnsentChanges'}),
  });
}

/** Sends the mutation queue while mounted, and applies the results to the cache. */
export default function QueueRunner() {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();

  useEffect(() => {
    if (isRestoring) {
      return undefined;
    }
    return startQueueSender({
      onSent(entry, result) {
        if (isActiveScope(entry)) {
          MUTATION_HANDLERS[entry.kind].onSent(queryClient, result, entry);
        }
      },
      onRefused(entry, error) {
        showRefusalToast(entry, error);
        if (isActiveScope(entry)) {
          MUTATION_HANDLERS[entry.kind].onRefused?.(queryClient);
        }
      },
    });
  }, [isRestoring, queryClient]);

  return null;
}
