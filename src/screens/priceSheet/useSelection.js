import {useCallback, useState} from 'react';

/** The selected lines' item `numbers`, which is null while nothing is being selected. */
export function useSelection() {
  const [numbers, setNumbers] = useState(null);
  const toggleLine = useCallback(({item_number: number}) => {
    setNumbers(current => {
      const next = new Set(current);
      if (!next.delete(number)) {
        next.add(number);
      }
      return next;
    });
  }, []);
  return {
    numbers,
    toggleLine,
    selectLines: lines =>
      setNumbers(new Set(lines.map(line => line.item_number))),
    stop: () => setNumbers(null),
  };
}
