import {downloadShortlist} from '../api/shortlistApi';
import {useGeneratedFile} from './useGeneratedFile';

export function useShortlistFile(screenKey, request) {
  return useGeneratedFile([screenKey, request], files =>
    downloadShortlist(files, request),
  );
}
