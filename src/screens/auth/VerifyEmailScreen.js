import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, FormScreen, Header} from '../../components';
import {useVerifyEmail} from '../../hooks/useAccount';
import {useCurrentUser} from '../../hooks/useSession';
import LinkErrorState from './LinkErrorState';
import LinkLoader from './LinkLoader';
import ProgressState from './ProgressState';

/** The server verifies an address only for a user who is signed in to its account. */
function Verification({token, email}) {
  const {t} = useTranslation('auth');
  const navigation = useNavigation();
  const currentEmail = useCurrentUser()?.email;
  const {mutate: verify, error, isSuccess} = useVerifyEmail();

  useEffect(() => {
    if (currentEmail === email) {
      verify(token);
    }
  }, [currentEmail, email, token, verify]);

  function openSignIn() {
    const nextRoute = {name: 'VerifyEmail', params: {token}};
    navigation.popTo('SignIn', {email, nextRoute});
  }

  function renderOutcome(state, onAction = navigation.goBack) {
    return (
      <EmptyState
        illustration={state === 'verified' ? 'sent' : 'mail'}
        title={t(`verification.${state}.title`)}
        message={t(`verification.${state}.message`, {email, currentEmail})}
        actionLabel={t(`verification.${state}.action`)}
        onAction={onAction}
      />
    );
  }

  if (!currentEmail) {
    return renderOutcome('signedOut', openSignIn);
  }
  if (currentEmail !== email) {
    return renderOutcome('otherAccount');
  }
  if (error) {
    return (
      <LinkErrorState
        purpose="verification"
        error={error}
        onRetry={() => verify(token)}
      />
    );
  }
  return isSuccess ? (
    renderOutcome('verified')
  ) : (
    <ProgressState title={t('emailLink.checking')} />
  );
}

export default function VerifyEmailScreen({route}) {
  const {token} = route.params;
  const {t} = useTranslation('auth');
  const header = <Header hasBack title={t('verification.title')} />;
  return (
    <LinkLoader token={token} purpose="verification" header={header}>
      {({email}) => (
        <FormScreen header={header}>
          <Verification token={token} email={email} />
        </FormScreen>
      )}
    </LinkLoader>
  );
}
