import {useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {useTermEnd} from '../../hooks/useTasks';
import {formatTime, toDay} from '../../utils/dates';
import {convertToTerm} from './taskValues';

/** While `isEnabled`, each change of the form's term rewrites its due day and time. */
export function useTermCount({control, setValue}, opportunityId, isEnabled) {
  const term = useWatch({control, name: 'term'});
  const query = useTermEnd(
    opportunityId,
    isEnabled ? convertToTerm(term) : null,
  );
  const {data: termEnd, isError} = query;

  useEffect(() => {
    if (termEnd) {
      setValue('day', toDay(termEnd.due_at), {shouldValidate: true});
      setValue('time', formatTime(termEnd.due_at), {shouldValidate: true});
    } else if (isError) {
      // The day on screen belongs to the previous term.
      setValue('day', null);
    }
  }, [termEnd, isError, setValue]);

  return {query, unit: term.unit};
}
