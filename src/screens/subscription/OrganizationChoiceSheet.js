import {View} from 'react-native';

import {OptionRow, Sheet, Text} from '../../components';

export default function OrganizationChoiceSheet({
  title,
  message,
  organizations,
  onSelect,
  onClose,
}) {
  function selectOrganization(organization) {
    onClose();
    onSelect(organization);
  }

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <View>
        {organizations.map(organization => (
          <OptionRow
            key={organization.id}
            role="button"
            option={{icon: 'business-outline', label: organization.legal_name}}
            onPress={() => selectOrganization(organization)}
          />
        ))}
      </View>
    </Sheet>
  );
}
