import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  ErrorBanner,
  FormScreen,
  PasswordField,
} from '../../components';
import LinkAccountCard from './LinkAccountCard';

/** Precedes a magic link that removes the password, unless `onSubmit` gets it. */
export default function KeepPasswordForm({
  header,
  email,
  isBusy,
  error,
  onSubmit,
}) {
  const {t} = useTranslation('auth');
  const {control, handleSubmit} = useForm({defaultValues: {password: ''}});
  const submitForm = handleSubmit(({password}) => onSubmit(password));
  return (
    <FormScreen
      header={header}
      footer={
        <Button
          isExpanded
          label={t('keepPassword.keep')}
          isBusy={isBusy}
          onPress={submitForm}
        />
      }>
      <LinkAccountCard email={email} />
      <Banner
        tone="warning"
        title={t('keepPassword.title')}
        message={t('keepPassword.message')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('keepPassword.label')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={error} namespace="auth" />
      <Button
        variant="text"
        label={t('keepPassword.replace')}
        disabled={isBusy}
        onPress={() => onSubmit()}
      />
    </FormScreen>
  );
}
