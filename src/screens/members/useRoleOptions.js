import {useTranslation} from 'react-i18next';

const ROLES = ['analyst', 'viewer', 'owner'];

export function useRoleOptions() {
  const {t} = useTranslation('members');
  return ROLES.map(role => ({
    value: role,
    label: t(`common:roles.${role}`),
    description: t(`roleDescriptions.${role}`),
  }));
}
