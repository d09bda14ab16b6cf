import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmailField,
  EmptyState,
  ErrorBanner,
  FormScreen,
  Header,
  Text,
} from '../../components';
import {useRequestEmailLink} from '../../hooks/useAuth';

/** Requests a magic link or a password reset link, according to `purpose`. */
export default function EmailLinkScreen({route}) {
  const {purpose, email = '', nextRoute} = route.params;
  const {t, i18n} = useTranslation('auth');
  const request = useRequestEmailLink(purpose, nextRoute);
  const {control, handleSubmit} = useForm({defaultValues: {email}});
  const submitForm = handleSubmit(values =>
    request.mutate({email: values.email.trim(), language: i18n.language}),
  );
  const header = <Header hasBack title={t(`${purpose}.title`)} />;

  if (request.isSuccess) {
    return (
      <FormScreen header={header}>
        <EmptyState
          illustration="mail"
          title={t('emailLink.sentTitle')}
          message={t(`${purpose}.sent`, {email: request.variables.email})}>
          <Button
            variant="secondary"
            label={t('emailLink.notReceived')}
            onPress={request.reset}
          />
        </EmptyState>
      </FormScreen>
    );
  }
  return (
    <FormScreen
      header={header}
      footer={
        <Button
          isExpanded
          label={t('emailLink.submit')}
          isBusy={request.isPending}
          onPress={submitForm}
        />
      }>
      <Text color="textSecondary">{t(`${purpose}.introduction`)}</Text>
      <EmailField
        autoFocus={!email}
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={request.error} namespace="auth" />
    </FormScreen>
  );
}
