import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, SelectInput} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import DistanceInput from '../rules/DistanceInput';
import MunicipalitySheet from '../rules/MunicipalitySheet';
import {formatMunicipality} from '../rules/ruleValues';
import BuyerSheet from './BuyerSheet';
import {formatBuyer} from './searchFilters';

export function MunicipalitiesField({control}) {
  const {t} = useTranslation('search');
  const {field} = useController({control, name: 'municipalities'});
  const sheet = useDisclosure();
  const omitMunicipality = ({code}) =>
    field.value.filter(other => other.code !== code);
  return (
    <>
      <SelectInput
        icon="location-outline"
        label={t('filters.municipalities')}
        placeholder={t(
          field.value.length > 0
            ? 'filters.addMunicipality'
            : 'filters.any.municipalities',
        )}
        onPress={sheet.open}
      />
      {field.value.length > 0 && (
        <ChipRow isWrapped>
          {field.value.map(municipality => (
            <Chip
              key={municipality.code}
              label={formatMunicipality(municipality)}
              onRemove={() => field.onChange(omitMunicipality(municipality))}
            />
          ))}
        </ChipRow>
      )}
      {sheet.isOpen && (
        <MunicipalitySheet
          title={t('filters.municipalities')}
          onSelect={selected =>
            field.onChange([...omitMunicipality(selected), selected])
          }
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function DistanceField({control}) {
  const {field} = useController({control, name: 'distance'});
  return <DistanceInput value={field.value} onChange={field.onChange} />;
}

export function BuyerField({control}) {
  const {t} = useTranslation('search');
  const {field} = useController({control, name: 'buyer'});
  const sheet = useDisclosure();
  return (
    <>
      <SelectInput
        icon="business-outline"
        label={t('buyer.label')}
        placeholder={t('filters.any.buyer')}
        valueLabel={field.value && formatBuyer(field.value)}
        onPress={sheet.open}
        onClear={() => field.onChange(null)}
      />
      {sheet.isOpen && (
        <BuyerSheet onSelect={field.onChange} onClose={sheet.close} />
      )}
    </>
  );
}
