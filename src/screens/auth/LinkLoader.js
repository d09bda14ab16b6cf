import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components';
import {useLinkPreview} from '../../hooks/useAuth';
import LinkErrorState from './LinkErrorState';
import ProgressState from './ProgressState';

/** Renders `children(preview)` once the server has confirmed that the link works. */
export default function LinkLoader({token, purpose, header, children}) {
  const {t} = useTranslation('auth');
  const query = useLinkPreview(token);
  if (query.data) {
    return children(query.data);
  }
  return (
    <FormScreen header={header}>
      {query.isError || query.isPaused ? (
        <LinkErrorState
          purpose={purpose}
          error={query.error}
          onRetry={query.refetch}
        />
      ) : (
        <ProgressState title={t('emailLink.checking')} />
      )}
    </FormScreen>
  );
}
