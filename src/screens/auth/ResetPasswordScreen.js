import {useTranslation} from 'react-i18next';
import {FormScreen, Header} from '../../components';
import {useResetPassword} from '../../hooks/useAuth';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import LinkErrorState, {isInvalidLinkError} from './LinkErrorState';
import LinkLoader from './LinkLoader';
import NewPasswordForm from './NewPasswordForm';

export default function ResetPasswordScreen({route}) {
  const {token} = route.params;
  const {t} = useTranslation('auth');
  const closeScreen = useCloseScreen();
  const reset = useResetPassword();
  const header = <Header hasBack title={t('newPassword.title')} />;

  if (isInvalidLinkError(reset.error)) {
    return (
      <FormScreen header={header}>
        <LinkErrorState purpose="passwordReset" error={reset.error} />
      </FormScreen>
    );
  }
  return (
    <LinkLoader token={token} purpose="passwordReset" header={header}>
      {({email}) => (
        <NewPasswordForm
          header={header}
          email={email}
          introduction={t('newPassword.afterReset')}
          isBusy={reset.isPending}
          error={reset.error}
          onSubmit={({password}) =>
            reset.mutate({token, password}, {onSuccess: closeScreen})
          }
        />
      )}
    </LinkLoader>
  );
}
