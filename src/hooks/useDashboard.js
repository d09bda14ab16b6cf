import {useMutation} from '@tanstack/react-query';
import {
  downloadDashboardExport,
  downloadDashboardReport,
  fetchDashboard,
  fetchFigureOpportunities,
} from '../api/dashboardApi';
import {DASHBOARD_KEY} from '../api/queryKeys';
import {useServices} from '../services/ServicesContext';
import {useGeneratedFile} from './useGeneratedFile';
import {usePagedQuery} from './usePagedQuery';
import {useScreenQuery} from './useScreenQuery';

export function useDashboard(period) {
  return useScreenQuery({
    queryKey: [...DASHBOARD_KEY, period],
    queryFn: ({signal}) => fetchDashboard(period, signal),
    staleTime: 0,
    meta: {persist: true},
  });
}

export function useFigureOpportunities(params) {
  return usePagedQuery({
    queryKey: [...DASHBOARD_KEY, 'opportunities', params],
    fetchPage: ({cursor, signal}) =>
      fetchFigureOpportunities({...params, cursor}, signal),
    staleTime: 0,
  });
}

/** Downloads the period's spreadsheet and opens the share sheet with it. */
export function useExportDashboard() {
  const {files, share} = useServices();
  return useMutation({
    mutationFn: async request =>
      share.shareFile(await downloadDashboardExport(files, request)),
  });
}

export function useDashboardReport(screenKey, request) {
  return useGeneratedFile([screenKey, request], files =>
    downloadDashboardReport(files, request),
  );
}
