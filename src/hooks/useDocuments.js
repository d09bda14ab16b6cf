import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {
  deleteDocument,
  deleteVersion,
  downloadDocument,
  fetchDocument,
  fetchDocuments,
  fetchVaultSummary,
  fetchVersions,
  readCertificate,
  restoreVersion,
  updateDocument,
} from '../api/documentsApi';
import {
  DOCUMENTS_KEY,
  DOCUMENT_FILE_KEY,
  DOCUMENT_LIST_KEY,
} from '../api/queryKeys';
import {invalidateVault} from '../offline/invalidation';
import {useServices} from '../services/ServicesContext';
import {usePagedQuery} from './usePagedQuery';
import {useScreenQuery} from './useScreenQuery';
import {useSubmit} from './useSubmit';

function useInvalidateVault() {
  const queryClient = useQueryClient();
  return () => invalidateVault(queryClient);
}

/** Loads every page, so that the vault can be searched and filtered offline. */
export function useDocuments() {
  const query = usePagedQuery({
    queryKey: DOCUMENT_LIST_KEY,
    fetchPage: ({cursor, signal}) => fetchDocuments(cursor, signal),
    meta: {persist: true},
  });
  const {hasNextPage, fetchStatus, isError, fetchNextPage, data} = query;
  useEffect(() => {
    if (hasNextPage && fetchStatus === 'idle' && !isError) {
      fetchNextPage({cancelRefetch: false});
    }
  }, [data, fetchNextPage, fetchStatus, hasNextPage, isError]);
  return query;
}

export function useVaultSummary() {
  const query = useScreenQuery({
    queryKey: [...DOCUMENTS_KEY, 'summary'],
    queryFn: fetchVaultSummary,
    meta: {persist: true},
  });
  const {counts = {}, free_document_limit: freeLimit = null} = query.data ?? {};
  const documentCount = Object.values(counts).reduce(
    (sum, count) => sum + count,
    0,
  );
  const isFull = freeLimit !== null && documentCount >= freeLimit;
  return {...query, documentCount, freeLimit, isFull};
}

export function useDocument(documentId) {
  const listState = useQueryClient().getQueryState(DOCUMENT_LIST_KEY);
  return useScreenQuery({
    queryKey: [...DOCUMENTS_KEY, 'detail', documentId],
    queryFn: ({signal}) => fetchDocument(documentId, signal),
    initialData: () =>
      listState?.data?.pages
        .flatMap(page => page.items)
        .find(({id}) => id === documentId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
    refetchOnMount: 'always',
  });
}

export function useDocumentVersions(documentId) {
  return useScreenQuery({
    queryKey: [...DOCUMENTS_KEY, 'versions', documentId],
    queryFn: ({signal}) => fetchVersions(documentId, signal),
    refetchOnMount: 'always',
  });
}

/** Downloads the file of a document or of a version. `progress` goes from 0 to 1. */
export function useDocumentFile(storedFile) {
  const {files} = useServices();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey: [...DOCUMENT_FILE_KEY, storedFile.file_key],
    queryFn: () => downloadDocument(files, storedFile, setProgress),
    // The content under a file key never changes.
    staleTime: Infinity,
  });
  return {...query, progress};
}

export function useUpdateDocument(documentId) {
  return useSubmit({
    mutationFn: edit => updateDocument(documentId, edit),
    onSettled: useInvalidateVault(),
  });
}

export function useDeleteDocument(documentId) {
  return useMutation({
    mutationFn: () => deleteDocument(documentId),
    onSuccess: useInvalidateVault(),
  });
}

export function useRestoreVersion(version) {
  return useMutation({
    mutationFn: () => restoreVersion(version),
    onSuccess: useInvalidateVault(),
  });
}

export function useDeleteVersion(version) {
  return useMutation({
    mutationFn: () => deleteVersion(version),
    onSuccess: useInvalidateVault(),
  });
}

export function useReadCertificate() {
  const {files} = useServices();
  return useMutation({mutationFn: file => readCertificate(files, file)});
}
