import {useQuery, useQueryClient} from '@tanstack/react-query';
import {
  OPPORTUNITY_KEY,
  PUBLISHED_CONTRACTS_KEY,
  TERM_END_KEY,
} from '../api/queryKeys';
import {
  createTask,
  deleteTask,
  fetchPublishedContracts,
  fetchTermEnd,
  updateTask,
} from '../api/tasksApi';
import {invalidateBoard, storeCard} from '../offline/boardCache';
import {getErrorCode} from '../utils/errors';
import {useScreenQuery} from './useScreenQuery';
import {useSubmit} from './useSubmit';

function saveInList(tasks, task) {
  return tasks.some(({id}) => id === task.id)
    ? tasks.map(other => (other.id === task.id ? task : other))
    : [...tasks, task];
}

/** `updateTasks(tasks, result)` applies the result to the card's cached tasks. */
function useTaskMutation(
  opportunityId,
  {updateTasks = saveInList, ...options},
) {
  const queryClient = useQueryClient();
  return useSubmit({
    ...options,
    onSettled(result, error) {
      const card = queryClient.getQueryData([
        ...OPPORTUNITY_KEY,
        opportunityId,
      ]);
      if (card && !error) {
        const tasks = updateTasks(card.tasks ?? [], result);
        storeCard(queryClient, {...card, tasks});
      } else {
        // The response may have been lost, or a teammate deleted the task.
        invalidateBoard(queryClient);
      }
    },
  });
}

export function useCreateTask(opportunityId) {
  return useTaskMutation(opportunityId, {
    mutationFn: (task, idempotencyKey) =>
      createTask(opportunityId, task, idempotencyKey),
    amend: ({id}, task) => updateTask(id, task),
  });
}

export function useUpdateTask(opportunityId, taskId) {
  return useTaskMutation(opportunityId, {
    mutationFn: edit => updateTask(taskId, edit),
  });
}

export function useDeleteTask(opportunityId, taskId) {
  return useTaskMutation(opportunityId, {
    mutationFn: () =>
      deleteTask(taskId).catch(error => {
        if (getErrorCode(error) !== 'task_not_found') {
          throw error;
        }
      }),
    updateTasks: tasks => tasks.filter(({id}) => id !== taskId),
  });
}

/** Counts `term`, which is null while it is incomplete. */
export function useTermEnd(opportunityId, term) {
  return useQuery({
    queryKey: [...TERM_END_KEY, opportunityId, term],
    queryFn: ({signal}) => fetchTermEnd(opportunityId, term, signal),
    enabled: Boolean(term),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function usePublishedContracts(opportunityId) {
  return (
    useScreenQuery({
      queryKey: [...PUBLISHED_CONTRACTS_KEY, opportunityId],
      queryFn: ({signal}) => fetchPublishedContracts(opportunityId, signal),
    }).data ?? []
  );
}
