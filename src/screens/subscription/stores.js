export const STORES = {
  app_store: {
    name: 'App Store',
    managementUrl: 'https://apps.apple.com/account/subscriptions',
  },
  google_play: {
    name: 'Play Store',
    managementUrl: 'https://play.google.com/store/account/subscriptions',
  },
};
