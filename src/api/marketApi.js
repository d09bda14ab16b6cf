import {apiClient} from './client';
import {getNoticePath} from './noticesApi';

const PARTY_PATHS = {supplier: '/suppliers', buyer: '/buyers'};
const OFFER_PATH = '/past-awards/offer';

/** @returns {Promise<import('./schema').PagePartySummary>} */
export async function fetchParties(kind, q, signal) {
  const {data} = await apiClient.get(PARTY_PATHS[kind], {params: {q}, signal});
  return data;
}

/** @returns {Promise<import('./schema').SupplierProfile | import('./schema').BuyerProfile>} */
export async function fetchPartyProfile(kind, cnpj, signal) {
  const {data} = await apiClient.get(`${PARTY_PATHS[kind]}/${cnpj}`, {signal});
  return data;
}

/** @returns {Promise<import('./schema').PageAwardedPrice>} */
export async function fetchPartyAwards(kind, cnpj, {cursor, signal}) {
  const {data} = await apiClient.get(`${PARTY_PATHS[kind]}/${cnpj}/awards`, {
    params: {cursor},
    signal,
  });
  return data;
}

/** @returns {Promise<import('./schema').CompetitorList>} */
export async function fetchCompetitors(noticeId, itemNumber, signal) {
  const {data} = await apiClient.get(`${getNoticePath(noticeId)}/competitors`, {
    params: {item_number: itemNumber},
    signal,
  });
  return data;
}

/** @returns {Promise<import('./schema').LeadPage>} */
export async function fetchExpiringContracts(params, signal) {
  const {data} = await apiClient.get('/expiring-contracts', {params, signal});
  return data;
}

/** @returns {Promise<import('./schema').Offer>} */
export async function fetchPastAwardsOffer(signal) {
  const {data} = await apiClient.get(OFFER_PATH, {signal});
  return data;
}

/**
 * @param {import('./schema').OfferAcceptance} acceptance
 * @returns {Promise<import('./schema').OfferResult>}
 */
export async function acceptPastAwardsOffer(acceptance, idempotencyKey) {
  const {data} = await apiClient.post(`${OFFER_PATH}/accept`, acceptance, {
    idempotencyKey,
  });
  return data;
}
