import i18n, {NAMESPACES} from '../locales';

export function getErrorCode(error) {
  return error?.response?.data?.code;
}

export function getErrorStatus(error) {
  return error?.response?.status;
}

export function isNetworkError(error) {
  return Boolean(error?.isAxiosError) && !error.response;
}

/**
 * Translates the server's error code, looking in `namespace` first. An unknown
 * code falls back to a message for the HTTP status. A text can interpolate the
 * other fields of the error's body.
 */
export function getErrorMessage(error, namespace = 'common') {
  if (isNetworkError(error)) {
    return i18n.t('errors.network');
  }
  const codeKey = `errors.${getErrorCode(error)}`;
  const codeNamespace = [namespace, ...NAMESPACES].find(ns =>
    i18n.exists(codeKey, {ns}),
  );
  if (codeNamespace) {
    return i18n.t(codeKey, {ns: codeNamespace, replace: error.response.data});
  }
  return i18n.t([`httpErrors.${getErrorStatus(error)}`, 'errors.unknown']);
}
