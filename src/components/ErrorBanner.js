import {getErrorMessage} from '../utils/errors';
import Banner from './Banner';

export default function ErrorBanner({error, namespace, ...bannerProps}) {
  if (!error) {
    return null;
  }
  return (
    <Banner
      tone="error"
      message={getErrorMessage(error, namespace)}
      {...bannerProps}
    />
  );
}
