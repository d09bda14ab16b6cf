import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  ErrorBanner,
  FormScreen,
  Header,
  ListRow,
  Text,
} from '../../components';
import {useInvitation} from '../../hooks/useMembers';
import {useAcceptInvitation} from '../../hooks/useOrganizationMutations';
import {useCurrentUser} from '../../hooks/useSession';
import {openRoute} from '../../navigation/openRoute';
import {showToast} from '../../stores/toastStore';
import {confirmSwitch} from '../../stores/unsavedInputStore';
import LinkErrorState from './LinkErrorState';
import ProgressState from './ProgressState';

/** `isConfirmed` is set when the user has signed in or up in order to accept. */
export default function InvitationScreen({navigation, route}) {
  const {token, isConfirmed} = route.params;
  const {t} = useTranslation('auth');
  const user = useCurrentUser();
  const query = useInvitation(token);
  const invitation = query.data;
  const {
    mutate: accept,
    error,
    isPending,
  } = useAcceptInvitation({
    onSuccess: organization => {
      openRoute({name: 'Home'});
      showToast({
        message: t('invitation.accepted', {name: organization.legal_name}),
      });
    },
  });
  // An account with another address confirms first.
  const shouldAccept =
    isConfirmed && query.isSuccess && invitation.invited_email === user?.email;
  const header = <Header hasBack title={t('invitation.title')} />;

  useEffect(() => {
    if (shouldAccept) {
      accept(token);
    }
  }, [accept, shouldAccept, token]);

  function openAuthentication(name) {
    const nextRoute = {name: route.name, params: {token, isConfirmed: true}};
    navigation.navigate(
      name,
      {email: invitation.invited_email, nextRoute},
      {pop: true},
    );
  }

  if (!invitation) {
    return (
      <FormScreen header={header}>
        {query.isError || query.isPaused ? (
          <LinkErrorState
            purpose="invitation"
            error={query.error}
            onRetry={query.refetch}
          />
        ) : (
          <ProgressState title={t('invitation.progress')} />
        )}
      </FormScreen>
    );
  }

  const footer = user ? (
    <Button
      isExpanded
      label={t('invitation.accept')}
      isBusy={isPending}
      onPress={() => confirmSwitch(() => accept(token))}
    />
  ) : (
    <>
      <Button
        variant="secondary"
        label={t('signIn.submit')}
        onPress={() => openAuthentication('SignIn')}
      />
      <Button
        isExpanded
        label={t('invitation.signUp')}
        onPress={() => openAuthentication('SignUp')}
      />
    </>
  );
  return (
    <FormScreen header={header} footer={footer}>
      <ErrorBanner error={error} namespace="auth" />
      <EmptyState
        illustration="people"
        title={invitation.legal_name}
        message={t('invitation.message')}>
        <Card isPadded={false} style={styles.role}>
          <ListRow
            icon="person-outline"
            title={t('invitation.role', {
              role: t(`common:roles.${invitation.role}`),
            })}
            subtitle={t(`members:roleDescriptions.${invitation.role}`)}
          />
        </Card>
        {user && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('invitation.account', {email: user.email})}
          </Text>
        )}
      </EmptyState>
    </FormScreen>
  );
}

const styles = StyleSheet.create({role: {alignSelf: 'stretch'}});
