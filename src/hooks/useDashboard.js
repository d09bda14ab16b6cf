import {useMutation} from '@tanstack/react-query';
import {
  downloadDashboardExport,
  fetchDashboard,
  fetchFigureOpportunities,
} from '../api/dashboardApi';
import {DASHBOARD_KEY} from '../api/queryKeys';
import {useServices} from '../services/ServicesContext';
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

export function useFigureOpportunities(period, figure) {
  return usePagedQuery({
    queryKey: [...DASHBOARD_KEY, period, figure],
    fetchPage: ({cursor, signal}) =>
      fetchFigureOpportunities({period, figure, cursor}, signal),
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
