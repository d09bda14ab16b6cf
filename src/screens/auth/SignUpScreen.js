import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  EmailField,
  ErrorBanner,
  FormScreen,
  Header,
  LegalLinks,
  PasswordField,
  Text,
} from '../../components';
import {useSignUp} from '../../hooks/useAuth';
import AccountPrompt from './AccountPrompt';
import NameField from './NameField';

export default function SignUpScreen({navigation, route}) {
  const {email = '', nextRoute} = route.params ?? {};
  const {t, i18n} = useTranslation('auth');
  const signUp = useSignUp(nextRoute);
  const {control, getValues, handleSubmit, setFocus} = useForm({
    defaultValues: {name: '', email, password: ''},
  });
  const submitForm = handleSubmit(values =>
    signUp.mutate({
      name: values.name.trim(),
      email: values.email.trim(),
      password: values.password,
      language: i18n.language,
    }),
  );

  return (
    <FormScreen
      header={
        <Header hasBack title={t('signUp.title')}>
          <Text color="onHeaderMuted">{t('signUp.introduction')}</Text>
        </Header>
      }
      footer={
        <Button
          isExpanded
          label={t('signUp.submit')}
          isBusy={signUp.isPending}
          onPress={submitForm}
        />
      }>
      <ErrorBanner error={signUp.error} namespace="auth" />
      <NameField
        control={control}
        name="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <AccountPrompt
        question={t('signUp.hasAccount')}
        actionLabel={t('signIn.submit')}
        onPress={() =>
          navigation.popTo('SignIn', {email: getValues('email'), nextRoute})
        }
      />
      <View style={styles.agreement}>
        <Text variant="caption" color="textSecondary" align="center">
          {t('signUp.agreement')}
        </Text>
        <LegalLinks />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({agreement: {marginTop: 'auto'}});
