import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useOrganization, useOrganizations} from '../hooks/useSession';
import {selectOrganization} from '../stores/sessionStore';
import {formatCnpj} from '../utils/cnpj';
import Button from './Button';
import OptionSheet from './OptionSheet';

export default function OrganizationSheet({isOpen, onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const activeOrganization = useOrganization();
  const organizations = useOrganizations();
  const options = organizations.map(organization => ({
    value: organization.id,
    label: organization.legal_name,
    description: `${formatCnpj(organization.cnpj)} · ${t(`roles.${organization.role}`)}`,
    icon: 'business-outline',
  }));

  function openScreen(name) {
    onClose();
    navigation.navigate(name);
  }

  return (
    <OptionSheet
      isOpen={isOpen}
      title={t('switcher.title')}
      options={options}
      value={activeOrganization.id}
      onSelect={selectOrganization}
      onClose={onClose}
      header={
        organizations.length > 1 && (
          <Button
            variant="outline"
            icon="layers-outline"
            label={t('overview:entry.title', {count: organizations.length})}
            onPress={() => openScreen('Overview')}
          />
        )
      }
      footer={
        <Button
          isExpanded
          variant="secondary"
          icon="add"
          label={t('switcher.add')}
          onPress={() => openScreen('AddOrganization')}
        />
      }
    />
  );
}
