import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Header, Screen, ScreenScroll} from '../../components';
import {useConsumeMagicLink} from '../../hooks/useAuth';
import {useCurrentUser} from '../../hooks/useSession';
import LinkErrorState from './LinkErrorState';
import ProgressState from './ProgressState';

export default function MagicLinkScreen({navigation, route}) {
  const {token} = route.params;
  const {t} = useTranslation('auth');
  const user = useCurrentUser();
  const isSignedIn = Boolean(user);
  const {mutate: consume, error, isIdle} = useConsumeMagicLink();

  // A signed-in user confirms first, because the link may be another account's.
  useEffect(() => {
    if (!isSignedIn) {
      consume({token, isSignedIn});
    }
  }, [isSignedIn, consume, token]);

  function consumeLink() {
    consume({token, isSignedIn}, {onSuccess: () => navigation.goBack()});
  }

  function renderState() {
    if (error) {
      return (
        <LinkErrorState
          purpose="magicLink"
          error={error}
          onRetry={consumeLink}
        />
      );
    }
    if (isSignedIn && isIdle) {
      return (
        <EmptyState
          illustration="mail"
          title={t('magicLink.confirmTitle')}
          message={t('magicLink.confirmMessage', {email: user.email})}
          actionLabel={t('magicLink.confirm')}
          onAction={consumeLink}
        />
      );
    }
    return <ProgressState title={t('magicLink.progress')} />;
  }

  return (
    <Screen>
      <Header hasBack title={t('magicLink.title')} />
      <ScreenScroll>{renderState()}</ScreenScroll>
    </Screen>
  );
}
