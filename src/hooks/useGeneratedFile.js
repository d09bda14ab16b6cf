import {useQuery} from '@tanstack/react-query';
import {GENERATED_FILE_KEY} from '../api/queryKeys';
import {useServices} from '../services/ServicesContext';

/** Calls `download(files)` once for each screen, whose route key is among `keyParts`. */
export function useGeneratedFile(keyParts, download) {
  const {files} = useServices();
  return useQuery({
    queryKey: [...GENERATED_FILE_KEY, ...keyParts],
    queryFn: () => download(files),
    staleTime: Infinity,
    gcTime: 0,
  });
}
