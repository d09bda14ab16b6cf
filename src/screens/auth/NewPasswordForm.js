import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ErrorBanner,
  FormScreen,
  PasswordField,
  Text,
} from '../../components';
import LinkAccountCard from './LinkAccountCard';
import NameField from './NameField';

/** With `initialName`, the form also asks for the user's name. */
export default function NewPasswordForm({
  header,
  email,
  introduction,
  initialName,
  isBusy,
  error,
  onSubmit,
}) {
  const {t} = useTranslation('auth');
  const {control, handleSubmit} = useForm({
    defaultValues: {name: initialName, password: ''},
  });
  const submitForm = handleSubmit(onSubmit);
  return (
    <FormScreen
      header={header}
      footer={
        <Button
          isExpanded
          label={t('newPassword.submit')}
          isBusy={isBusy}
          onPress={submitForm}
        />
      }>
      {Boolean(email) && <LinkAccountCard email={email} />}
      <Text color="textSecondary">{introduction}</Text>
      {initialName !== undefined && <NameField control={control} name="name" />}
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('newPassword.label')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={error} namespace="auth" />
    </FormScreen>
  );
}
