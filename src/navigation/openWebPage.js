import {Linking} from 'react-native';
import i18n from '../locales';
import {showToast} from '../stores/toastStore';

// Agencies type some of these addresses, and another scheme would start an app.
const WEB_URL_PATTERN = /^https?:\/\//i;

function showFailure() {
  showToast({message: i18n.t('linkFailed')});
}

export function openWebPage(url) {
  if (WEB_URL_PATTERN.test(url)) {
    Linking.openURL(url).catch(showFailure);
  } else {
    showFailure();
  }
}
