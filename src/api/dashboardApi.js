import {apiClient} from './client';
import {downloadFile} from './fileTransfer';

/** @returns {Promise<import('./schema').DashboardResponse>} */
export async function fetchDashboard(period, signal) {
  const {data} = await apiClient.get('/dashboard', {params: period, signal});
  return data;
}

/** @returns {Promise<{items: import('./schema').OpportunityResponse[], next_cursor: string | null}>} */
export async function fetchFigureOpportunities(params, signal) {
  const {data} = await apiClient.get('/dashboard/opportunities', {
    params,
    signal,
  });
  return data;
}

export function downloadDashboardExport(files, {period, fileName}) {
  return downloadFile(files, {
    path: '/dashboard/export',
    params: period,
    fileName,
  });
}

export function downloadDashboardReport(files, {period, fileName}) {
  return downloadFile(files, {
    path: '/dashboard/report',
    params: period,
    fileName,
  });
}
