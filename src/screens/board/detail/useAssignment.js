import {useState} from 'react';
import {useUpdateOpportunity} from '../../../hooks/useOpportunities';
import {NO_ASSIGNEE} from '../../../offline/boardProjection';
import {showErrorToast} from '../../../stores/toastStore';
import {buildEdit} from '../../../utils/edits';
import {getErrorCode} from '../../../utils/errors';

/** `assignCard` takes a user id or NO_ASSIGNEE. `conflict` is for `EditConflictSheet`. */
export function useAssignment(card) {
  const update = useUpdateOpportunity(card.id);
  const [conflict, setConflict] = useState(null);

  function saveAssignee(seenCard, values) {
    function showConflict({current}) {
      setConflict({
        names: ['assignee_id'],
        values,
        savedValues: current,
        dismiss: () => setConflict(null),
        resolve(adoptedNames) {
          setConflict(null);
          if (adoptedNames.length === 0) {
            saveAssignee(current, values);
          }
        },
      });
    }

    update.mutate(buildEdit(seenCard, values), {
      onError: error =>
        getErrorCode(error) === 'edit_conflict'
          ? showConflict(error.response.data)
          : showErrorToast(error, 'board'),
    });
  }

  const assignCard = assignee =>
    saveAssignee(card, {
      assignee_id: assignee === NO_ASSIGNEE ? null : assignee,
    });

  return {assignCard, conflict};
}
