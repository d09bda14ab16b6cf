import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Banner,
  Button,
  EmailField,
  ErrorBanner,
  HeaderBackground,
  KeyboardScreen,
  Logo,
  PasswordField,
  Text,
  TextLink,
} from '../../components';
import {useSignIn} from '../../hooks/useAuth';
import {useIsShortWindow} from '../../hooks/useWindowSize';
import {useSessionStore} from '../../stores/sessionStore';
import {spacing} from '../../styles';
import AccountPrompt from './AccountPrompt';
import LanguageButton from './LanguageButton';

function BrandHeader() {
  const {t} = useTranslation('auth');
  const {top} = useSafeAreaInsets();
  const paddingTop = top + spacing.xl;
  const isCompact = useIsShortWindow();
  return (
    <HeaderBackground
      style={[styles.header, !isCompact && styles.tallHeader, {paddingTop}]}>
      <View style={[styles.brand, isCompact && styles.compactBrand]}>
        <Logo size={isCompact ? 40 : 56} />
        <Text role="heading" variant="display" color="onHeader">
          Certame
        </Text>
      </View>
      <Text variant={isCompact ? 'body' : 'bodyLarge'} color="onHeaderMuted">
        {t('tagline')}
      </Text>
      <LanguageButton style={[styles.languageButton, {top}]} />
    </HeaderBackground>
  );
}

export default function SignInScreen({navigation, route}) {
  const {email: invitedEmail, nextRoute} = route.params ?? {};
  const {t} = useTranslation('auth');
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  const isSessionExpired = useSessionStore(state => state.isExpired);
  const signIn = useSignIn(nextRoute);
  const {control, getValues, handleSubmit, setFocus, setValue} = useForm({
    defaultValues: {email: '', password: ''},
  });
  const submitForm = handleSubmit(({email, password}) =>
    signIn.mutate({email: email.trim(), password}),
  );

  useEffect(() => {
    if (invitedEmail) {
      setValue('email', invitedEmail);
    }
  }, [invitedEmail, setValue]);

  function openScreen(name, params) {
    navigation.navigate(name, {
      email: getValues('email').trim(),
      nextRoute,
      ...params,
    });
  }

  return (
    <KeyboardScreen>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingBottom}]}>
        <BrandHeader />
        <View style={styles.form}>
          {isSessionExpired && <Banner message={t('signIn.sessionExpired')} />}
          <EmailField
            control={control}
            name="email"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <PasswordField
            control={control}
            name="password"
            returnKeyType="go"
            onSubmitEditing={submitForm}
            labelAction={
              <TextLink
                label={t('signIn.forgotPassword')}
                onPress={() =>
                  openScreen('EmailLink', {purpose: 'passwordReset'})
                }
              />
            }
          />
          <ErrorBanner error={signIn.error} namespace="auth" />
          <View style={styles.actions}>
            <Button
              label={t('signIn.submit')}
              isBusy={signIn.isPending}
              onPress={submitForm}
            />
            <Button
              variant="secondary"
              label={t('signIn.useMagicLink')}
              onPress={() => openScreen('EmailLink', {purpose: 'magicLink'})}
            />
            <AccountPrompt
              question={t('signIn.noAccount')}
              actionLabel={t('signUp.title')}
              onPress={() => openScreen('SignUp')}
            />
          </View>
        </View>
      </ScrollView>
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  header: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  languageButton: {position: 'absolute', right: spacing.sm},
  tallHeader: {paddingBottom: spacing.xxl},
  brand: {gap: spacing.md},
  compactBrand: {flexDirection: 'row', alignItems: 'center'},
  form: {flexGrow: 1, gap: spacing.lg, padding: spacing.xl, paddingBottom: 0},
  actions: {marginTop: spacing.sm, gap: spacing.md},
});
