import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {
  Button,
  ErrorState,
  Header,
  HeaderBackground,
  Logo,
  Screen,
  ScreenScroll,
} from '../../components';
import {useAccountSync} from '../../hooks/useAccount';
import {useSignOut} from '../../hooks/useAuth';
import {spacing, useTheme} from '../../styles';

export default function AccountLoadingScreen() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const query = useAccountSync();
  const signOut = useSignOut();

  if (query.isError || query.isPaused) {
    return (
      <Screen>
        <Header title="Certame" />
        <ScreenScroll>
          <ErrorState error={query.error} onRetry={query.refetch}>
            <Button
              variant="text"
              label={t('settings:signOut.action')}
              onPress={() => signOut.mutate()}
            />
          </ErrorState>
        </ScreenScroll>
      </Screen>
    );
  }
  return (
    <HeaderBackground style={styles.splash}>
      <Logo size={88} />
      <ActivityIndicator aria-label={t('loading')} color={colors.onHeader} />
    </HeaderBackground>
  );
}

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
});
