import {apiClient} from './client';
import {getNoticePath} from './noticesApi';

function getItemPath({noticeId, itemNumber}) {
  return `${getNoticePath(noticeId)}/items/${itemNumber}`;
}

/** @returns {Promise<import('./schema').PageItemPrice>} */
export async function fetchItemPrices(noticeId, itemNumbers, signal) {
  const {data} = await apiClient.get(`${getNoticePath(noticeId)}/prices`, {
    params: {item_numbers: itemNumbers},
    signal,
  });
  return data;
}

/** @returns {Promise<import('./schema').ItemPriceDetail>} */
export async function fetchItemPriceDetail(item, signal) {
  const {data} = await apiClient.get(`${getItemPath(item)}/price`, {signal});
  return data;
}

/** @returns {Promise<import('./schema').ItemPriceDetail>} */
export async function setComparableExclusion(item, {awardId, isExcluded}) {
  const {data} = await apiClient.request({
    method: isExcluded ? 'put' : 'delete',
    url: `${getItemPath(item)}/excluded-comparables/${awardId}`,
  });
  return data;
}

/** @returns {Promise<import('./schema').PageAwardedPrice>} */
export async function fetchAwardedPrices(params, signal) {
  const {data} = await apiClient.get('/prices', {params, signal});
  return data;
}

/** @returns {Promise<import('./schema').PriceSummary>} */
export async function fetchPriceSummary(params, signal) {
  const {data} = await apiClient.get('/prices/summary', {params, signal});
  return data;
}

/** @returns {Promise<import('./schema').PriceCoverage>} */
export async function fetchPriceCoverage(signal) {
  const {data} = await apiClient.get('/prices/coverage', {signal});
  return data;
}
