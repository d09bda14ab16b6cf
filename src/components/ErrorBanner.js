import {useAnnouncement} from '../hooks/useAnnouncement';
import {getErrorMessage} from '../utils/errors';
import Banner from './Banner';

export default function ErrorBanner({error, namespace, ...bannerProps}) {
  const message = error && getErrorMessage(error, namespace);
  useAnnouncement(message);
  return message ? (
    <Banner tone="error" message={message} {...bannerProps} />
  ) : null;
}
