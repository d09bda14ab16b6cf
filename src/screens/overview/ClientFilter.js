import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, OptionSheet} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {sumCounts} from '../../hooks/useOverview';
import {useOrganizations} from '../../hooks/useSession';
import {describeCounts} from './countText';

export default function ClientFilter({client, counts, entries, onChange}) {
  const {t} = useTranslation('overview');
  const organizations = useOrganizations();
  const sheet = useDisclosure();

  function describeClient(organizationId) {
    const isIncluded = ({org_id}) =>
      organizationId === null || org_id === organizationId;
    const clientCounts = counts.filter(isIncluded);
    // The server has no count for a suspended organization.
    if (clientCounts.length === 0) {
      return t('filter.unavailable');
    }
    const matchCount = sumCounts(clientCounts);
    const entryCount = entries.filter(isIncluded).length;
    return describeCounts({matchCount, entryCount}, t);
  }

  const allLabel = t('filter.all', {count: organizations.length});
  const options = [{id: null, legal_name: allLabel}, ...organizations].map(
    ({id, legal_name}) => ({
      value: id,
      label: legal_name,
      description: counts && describeClient(id),
      icon: id ? 'business-outline' : 'layers-outline',
    }),
  );
  const selected = options.find(({value}) => value === (client?.id ?? null));

  return (
    <ChipRow isWrapped>
      <Chip
        isOnHeader
        isSelected={Boolean(client)}
        icon={selected.icon}
        trailingIcon="chevron-down"
        label={selected.label}
        aria-label={t('filter.label', {name: selected.label})}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        title={t('filter.title')}
        options={options}
        value={selected.value}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </ChipRow>
  );
}
