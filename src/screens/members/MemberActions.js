import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, ErrorBanner, OptionRow, Sheet} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {
  useChangeMemberRole,
  useRemoveMember,
  useResendInvitation,
} from '../../hooks/useMembers';
import {showToast} from '../../stores/toastStore';
import OwnerExitDialog from '../subscription/OwnerExitDialog';
import {showDeliveryToast} from './invitationState';
import {useRoleOptions} from './useRoleOptions';

function RemovalDialog({member, onClose}) {
  const {t} = useTranslation('members');
  const removal = useRemoveMember();
  const keyPrefix = `removal.${member.status}`;
  return (
    <OwnerExitDialog
      member={member}
      isDestructive
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`, {name: member.name ?? member.email})}
      confirmLabel={t(`${keyPrefix}.confirm`)}
      cancelLabel={t('common:actions.back')}
      isBusy={removal.isPending}
      error={removal.error}
      onConfirm={() => removal.mutate(member.id, {onSuccess: onClose})}
      onCancel={onClose}
    />
  );
}

export default function MemberActions({member, isCurrentUser, onClose}) {
  const {t} = useTranslation('members');
  const roleOptions = useRoleOptions();
  const roleChange = useChangeMemberRole();
  const resend = useResendInvitation();
  const removalDialog = useDisclosure();
  const [unconfirmedRole, setUnconfirmedRole] = useState(null);

  function changeRole(role) {
    roleChange.mutate(
      {memberId: member.id, role},
      {
        onSuccess: () => {
          onClose();
          showToast({
            message: t('roleChanged', {role: t(`common:roles.${role}`)}),
          });
        },
      },
    );
  }

  function selectRole(role) {
    if (role === member.role) {
      onClose();
    } else if (member.role === 'owner' && member.status === 'active') {
      setUnconfirmedRole(role);
    } else {
      changeRole(role);
    }
  }

  function resendInvitation() {
    resend.mutate(member.id, {
      onSuccess: updatedMember => {
        onClose();
        showDeliveryToast(updatedMember);
      },
    });
  }

  if (removalDialog.isOpen) {
    return <RemovalDialog member={member} onClose={onClose} />;
  }
  if (unconfirmedRole) {
    const keyPrefix = isCurrentUser ? 'stepDown' : 'demotion';
    return (
      <OwnerExitDialog
        member={member}
        title={t(`${keyPrefix}.title`)}
        message={t(`${keyPrefix}.message`, {name: member.name})}
        isBusy={roleChange.isPending}
        error={roleChange.error}
        onConfirm={() => changeRole(unconfirmedRole)}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet isOpen title={member.name ?? member.email} onClose={onClose}>
      <ErrorBanner
        error={roleChange.error ?? resend.error}
        namespace="members"
      />
      <View role="radiogroup" aria-label={t('role')}>
        {roleOptions.map(option => (
          <OptionRow
            key={option.value}
            option={{...option, disabled: roleChange.isPending}}
            role="radio"
            isChecked={option.value === member.role}
            onPress={() => selectRole(option.value)}
          />
        ))}
      </View>
      {member.status === 'invited' && (
        <Button
          variant="secondary"
          icon="paper-plane-outline"
          label={t('invite.resend')}
          isBusy={resend.isPending}
          onPress={resendInvitation}
        />
      )}
      {!isCurrentUser && (
        <Button
          variant="dangerTint"
          icon="person-remove-outline"
          label={t(`removal.${member.status}.action`)}
          onPress={removalDialog.open}
        />
      )}
    </Sheet>
  );
}
