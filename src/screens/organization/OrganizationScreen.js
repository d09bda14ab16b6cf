import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  ConfirmDialog,
  Header,
  ListCard,
  ListRow,
  OfflineBanner,
  Screen,
  ScreenScroll,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useActiveMembers} from '../../hooks/useMembers';
import {useLeaveOrganization} from '../../hooks/useOrganizationMutations';
import {useCurrentUser, useOrganization, useRole} from '../../hooks/useSession';
import {showToast} from '../../stores/toastStore';
import {formatCnpj} from '../../utils/cnpj';
import OwnerExitDialog from '../subscription/OwnerExitDialog';
import DeleteOrganizationSheet from './DeleteOrganizationSheet';

/** Explains that the only Owner cannot leave, and offers the next step. */
function LastOwnerDialog({name, isSoleMember, onDelete, onClose}) {
  const {t} = useTranslation('organization');
  const navigation = useNavigation();
  const keyPrefix = isSoleMember ? 'leave.soleMember' : 'leave.soleOwner';

  function openNextStep() {
    onClose();
    if (isSoleMember) {
      onDelete();
    } else {
      navigation.navigate('Members');
    }
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive={isSoleMember}
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`, {name})}
      confirmLabel={t(`${keyPrefix}.action`)}
      onConfirm={openNextStep}
      onCancel={onClose}
    />
  );
}

function LeaveDialog({name, members, onDelete, onClose}) {
  const {t} = useTranslation('organization');
  const member = {user_id: useCurrentUser().id, role: useRole().role};
  const leave = useLeaveOrganization({
    onSuccess: () => showToast({message: t('leave.done')}),
  });
  const owners = members.filter(({role}) => role === 'owner');
  if (member.role === 'owner' && owners.length === 1) {
    return (
      <LastOwnerDialog
        name={name}
        isSoleMember={members.length === 1}
        onDelete={onDelete}
        onClose={onClose}
      />
    );
  }
  return (
    <OwnerExitDialog
      member={member}
      isDestructive
      title={t('leave.title')}
      message={t('leave.message', {name})}
      confirmLabel={t('leave.confirm')}
      isBusy={leave.isPending}
      error={leave.error}
      onConfirm={leave.mutate}
      onCancel={onClose}
    />
  );
}

export default function OrganizationScreen({navigation}) {
  const {t} = useTranslation('organization');
  const {legal_name: name, cnpj, size} = useOrganization();
  const {role, isOwner} = useRole();
  const members = useActiveMembers().items;
  const leaveDialog = useDisclosure();
  const deleteSheet = useDisclosure();

  return (
    <Screen>
      <Header hasBack title={t('title')} />
      <OfflineBanner />
      <ScreenScroll>
        <ListCard>
          <ListRow
            icon="business-outline"
            title={name}
            titleLines={6}
            subtitle={t('form.legalName')}
          />
          <ListRow
            icon="card-outline"
            title={formatCnpj(cnpj)}
            subtitle={t('form.cnpj')}
          />
          <ListRow
            icon="podium-outline"
            title={t(`sizes.${size}.label`)}
            subtitle={t('form.size')}
          />
          <ListRow
            icon="person-outline"
            title={t(`common:roles.${role}`)}
            subtitle={t('yourRole')}
          />
        </ListCard>
        <ListCard>
          {isOwner && (
            <ListRow
              icon="create-outline"
              title={t('edit.title')}
              onPress={() => navigation.navigate('EditOrganization')}
            />
          )}
          <ListRow
            icon="document-text-outline"
            title={t('documents:profile.title')}
            subtitle={t('documents:profile.summary')}
            onPress={() => navigation.navigate('CompanyProfile')}
          />
          <ListRow
            icon="exit-outline"
            tone="warning"
            title={t('leave.action')}
            onPress={leaveDialog.open}
          />
          {isOwner && (
            <ListRow
              icon="trash-outline"
              tone="error"
              title={t('delete.action')}
              titleColor="error"
              onPress={deleteSheet.open}
            />
          )}
        </ListCard>
      </ScreenScroll>
      {leaveDialog.isOpen && (
        <LeaveDialog
          name={name}
          members={members}
          onDelete={deleteSheet.open}
          onClose={leaveDialog.close}
        />
      )}
      {deleteSheet.isOpen && (
        <DeleteOrganizationSheet onClose={deleteSheet.close} />
      )}
    </Screen>
  );
}
