import {useTranslation} from 'react-i18next';
import {Avatar, Card, Icon, IconText, ListRow, Text} from '../../components';
import {getToneColor} from '../../styles';
import {formatRelativeTime} from '../../utils/dates';
import {getInvitationState} from './invitationState';

const INVITATION_TONES = {
  pending: 'neutral',
  expired: 'warning',
  undelivered: 'error',
};

function InvitationRow({member, roleName, ...rowProps}) {
  const {t} = useTranslation('members');
  const state = getInvitationState(member);
  const tone = INVITATION_TONES[state];
  const sentAt = member.invitation_sent_at;
  return (
    <ListRow
      icon="mail-outline"
      tone={tone}
      title={member.email}
      titleLines={1}
      subtitle={roleName}
      {...rowProps}>
      <IconText
        icon={state === 'pending' ? 'time-outline' : 'alert-circle-outline'}
        color={getToneColor(tone)}>
        {t(`invitationStates.${state}`, {
          time: sentAt && formatRelativeTime(sentAt),
        })}
      </IconText>
    </ListRow>
  );
}

export default function MemberCard({member, isCurrentUser, onPress}) {
  const {t} = useTranslation('members');
  const roleName = t(`common:roles.${member.role}`);
  const rowProps = {
    onPress,
    trailing: <Icon name="ellipsis-vertical" size={18} />,
  };
  return (
    <Card isPadded={false}>
      {member.status === 'invited' ? (
        <InvitationRow member={member} roleName={roleName} {...rowProps} />
      ) : (
        <ListRow
          leading={<Avatar name={member.name} size={40} />}
          title={isCurrentUser ? t('you', {name: member.name}) : member.name}
          subtitle={roleName}
          {...rowProps}>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {member.email}
          </Text>
        </ListRow>
      )}
    </Card>
  );
}
