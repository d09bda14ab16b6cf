// The prefix of every query key and mutation key. A hook appends its parameters.
// The stored cache is indexed by these values, so a changed key loses its offline data.

// Account and organization
export const ACCOUNT_KEY = ['account'];
export const BILLING_KEY = ['billing'];
export const COMPANY_PROFILE_KEY = ['companyProfile'];
export const ENTITLEMENT_KEY = ['entitlement'];
export const INVITATION_KEY = ['invitation'];
export const LINK_PREVIEW_KEY = ['linkPreview'];
export const MEMBERS_KEY = ['members'];
export const PERMISSION_KEY = ['permission'];
export const PLANS_KEY = ['plans'];

// Alerts
export const ALERTS_KEY = ['alerts'];
export const ALERT_PREFERENCES_KEY = ['alertPreferences'];
export const CALENDAR_SUBSCRIPTION_KEY = ['calendarSubscription'];

// Rules, catalog and matches
export const CATALOG_KEY = ['catalog'];
export const CATALOG_IMPORT_PREVIEW_KEY = ['catalogImportPreview'];
export const CATALOG_ITEM_KEY = ['catalogItem'];
export const MATCHES_KEY = ['matches'];
export const FEED_KEY = [...MATCHES_KEY, 'feed'];
export const OVERVIEW_KEY = [...MATCHES_KEY, 'overview'];
export const OVERVIEW_COUNTS_KEY = [...MATCHES_KEY, 'overviewCounts'];
export const RULES_KEY = ['rules'];
export const RULE_DRAFT_KEY = ['ruleDraft'];
export const RULE_PREVIEW_KEY = ['rulePreview'];
export const TRADES_KEY = ['trades'];

// Notices and search
export const ANNOTATIONS_KEY = ['annotations'];
export const ATTACHMENTS_KEY = ['attachments'];
export const NOTICES_KEY = ['notices'];
export const PORTAL_STATUS_KEY = ['portalStatus'];
export const RECENT_SEARCHES_KEY = ['recentSearches'];
export const REFERENCE_KEY = ['reference'];
export const SEARCH_KEY = ['search'];
export const SHARES_KEY = ['shares'];
export const TENDER_SUMMARY_KEY = ['tenderSummary'];

// Board. A change to a card invalidates every key under BOARD_KEY.
export const BOARD_KEY = ['board'];
export const AGENDA_KEY = [...BOARD_KEY, 'agenda'];
export const TODAY_AGENDA_KEY = [...AGENDA_KEY, 'today'];
export const COLUMN_KEY = [...BOARD_KEY, 'column'];
export const CONFLICTS_KEY = [...BOARD_KEY, 'conflicts'];
export const DASHBOARD_KEY = [...BOARD_KEY, 'dashboard'];
export const NOTICE_OPPORTUNITY_KEY = [...BOARD_KEY, 'notice'];
export const OPPORTUNITY_KEY = [...BOARD_KEY, 'opportunity'];
export const OUTCOME_KEY = [...BOARD_KEY, 'outcome'];
export const PROPOSAL_KEY = [...BOARD_KEY, 'proposal'];
export const TOTALS_KEY = [...BOARD_KEY, 'totals'];

// Data of one card
export const BUNDLE_KEY = ['bundle'];
export const CHECKLISTS_KEY = ['checklists'];
export const DECLARATIONS_KEY = ['declarations'];
export const GENERATED_FILE_KEY = ['generatedFile'];
export const MANUAL_CARD_KEY = ['manualCard'];
export const PRICE_SHEETS_KEY = ['priceSheets'];
export const PRICE_SHEET_IMPORT_PREVIEW_KEY = ['priceSheetImportPreview'];
export const PUBLISHED_CONTRACTS_KEY = ['publishedContracts'];
export const TERM_END_KEY = ['termEnd'];

// Vault
export const DOCUMENTS_KEY = ['documents'];
export const DOCUMENT_LIST_KEY = [...DOCUMENTS_KEY, 'list'];
export const DOCUMENT_FILE_KEY = ['documentFile'];

// Prices and market
export const MARKET_KEY = ['market'];
export const PAST_AWARDS_OFFER_KEY = [...MARKET_KEY, 'offer'];
export const PRICES_KEY = ['prices'];

// Chat
export const CHAT_CONSENT_KEY = ['chat', 'consent'];
export const CHAT_MESSAGES_KEY = ['chat', 'messages'];
export const UNANSWERED_QUESTIONS_KEY = ['chat', 'unanswered'];

// Mutations
export const ASK_QUESTION_KEY = ['chat', 'question'];
export const SET_MATCH_STATE_KEY = ['setMatchState'];
