import i18n from '../../locales';
import {showToast} from '../../stores/toastStore';
import {toBrasiliaTime} from '../../utils/dates';

export function getInvitationState(member) {
  if (!member.invitation_sent_at) {
    return 'undelivered';
  }
  return toBrasiliaTime(member.invitation_expires_at).isBefore()
    ? 'expired'
    : 'pending';
}

export function showDeliveryToast(member) {
  const outcome = member.invitation_sent_at ? 'sent' : 'undelivered';
  showToast({
    message: i18n.t(`members:invite.${outcome}`, {email: member.email}),
  });
}
