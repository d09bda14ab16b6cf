import {useEffect, useState} from 'react';
import {useRulePreview} from '../../hooks/useRules';
import {convertToRequest, hasCriteria} from './ruleValues';

const DEBOUNCE_MS = 300;

/** Queries the preview once typing pauses, with no render per keystroke. */
export function useLivePreview({getValues, subscribe}) {
  const [request, setRequest] = useState(() => convertToRequest(getValues()));

  useEffect(() => {
    let timer;
    const unsubscribe = subscribe({
      formState: {values: true},
      callback({values}) {
        clearTimeout(timer);
        timer = setTimeout(
          () => setRequest(convertToRequest(values)),
          DEBOUNCE_MS,
        );
      },
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [subscribe]);

  return useRulePreview(
    {...request, name: null, active: true},
    {enabled: hasCriteria(request)},
  );
}
