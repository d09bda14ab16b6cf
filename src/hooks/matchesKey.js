// In its own module, because the match and the opportunity hooks both need it.
export const MATCHES_KEY = ['matches'];
