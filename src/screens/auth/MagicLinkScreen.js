import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, FormScreen, Header} from '../../components';
import {useConsumeMagicLink} from '../../hooks/useAuth';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useCurrentUser} from '../../hooks/useSession';
import KeepPasswordForm from './KeepPasswordForm';
import LinkErrorState, {isInvalidLinkError} from './LinkErrorState';
import LinkLoader from './LinkLoader';
import ProgressState from './ProgressState';

function MagicLink({header, token, preview}) {
  const {t} = useTranslation('auth');
  const closeScreen = useCloseScreen();
  const currentEmail = useCurrentUser()?.email;
  const isSignedIn = Boolean(currentEmail);
  const isOtherAccount = isSignedIn && currentEmail !== preview.email;
  const needsConfirmation = isOtherAccount || preview.removes_password;
  const {mutate, error, isIdle, isPending} = useConsumeMagicLink();
  const consumeLink = useCallback(
    password =>
      mutate(
        {token, password, isSignedIn},
        {onSuccess: () => isSignedIn && closeScreen()},
      ),
    [closeScreen, isSignedIn, mutate, token],
  );

  useEffect(() => {
    if (!needsConfirmation) {
      consumeLink();
    }
  }, [consumeLink, needsConfirmation]);

  function renderState() {
    if (error) {
      return (
        <LinkErrorState
          purpose="magicLink"
          error={error}
          onRetry={() => consumeLink()}
        />
      );
    }
    if (isOtherAccount && isIdle) {
      return (
        <EmptyState
          illustration="mail"
          title={t('magicLink.confirmTitle')}
          message={t('magicLink.confirmMessage', {
            currentEmail,
            email: preview.email,
          })}
          actionLabel={t('magicLink.confirm')}
          onAction={consumeLink}
        />
      );
    }
    return <ProgressState title={t('magicLink.progress')} />;
  }

  if (preview.removes_password && !isInvalidLinkError(error)) {
    return (
      <KeepPasswordForm
        header={header}
        email={preview.email}
        isBusy={isPending}
        error={error}
        onSubmit={consumeLink}
      />
    );
  }
  return <FormScreen header={header}>{renderState()}</FormScreen>;
}

export default function MagicLinkScreen({route}) {
  const {token} = route.params;
  const {t} = useTranslation('auth');
  const header = <Header hasBack title={t('magicLink.title')} />;
  return (
    <LinkLoader token={token} purpose="magicLink" header={header}>
      {preview => <MagicLink header={header} token={token} preview={preview} />}
    </LinkLoader>
  );
}
