import {useTranslation} from 'react-i18next';
import {useActiveMembers} from '../../hooks/useMembers';
import {useCurrentUser} from '../../hooks/useSession';
import {NO_ASSIGNEE} from '../../offline/boardProjection';

/** `options` has the members who can work on a card, then the option for none. */
export function useAssigneeOptions() {
  const {t} = useTranslation('board');
  const userId = useCurrentUser()?.id;
  const query = useActiveMembers();
  const memberOptions = query.items
    .filter(member => member.role !== 'viewer')
    .map(({user_id, name, role}) => ({
      value: user_id,
      label: user_id === userId ? t('assignee.self', {name}) : name,
      description: t(`common:roles.${role}`),
    }));
  const noneOption = {value: NO_ASSIGNEE, label: t('assignee.none')};
  return {query, options: [...memberOptions, noneOption]};
}
