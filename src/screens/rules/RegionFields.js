import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Chip,
  ChipRow,
  FieldFrame,
  MultiOptionSheet,
  SelectInput,
  SwitchRow,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {STATE_OPTIONS} from '../../utils/states';
import DistanceInput from './DistanceInput';
import MunicipalitySheet from './MunicipalitySheet';
import {formatMunicipality} from './ruleValues';

export default function RegionFields({control}) {
  const {t} = useTranslation('rules');
  const stateSheet = useDisclosure();
  const municipalitySheet = useDisclosure();
  const {field: ufs} = useController({control, name: 'ufs'});
  const {field: municipalities} = useController({
    control,
    name: 'municipalities',
  });
  const {field: distance} = useController({control, name: 'distance'});
  const {field: isRequired} = useController({
    control,
    name: 'is_region_required',
  });
  const hasRegion =
    ufs.value.length + municipalities.value.length > 0 ||
    Boolean(distance.value);
  const listOtherMunicipalities = ({code}) =>
    municipalities.value.filter(other => other.code !== code);

  function changeRegion(field, value) {
    field.onChange(value);
    if (!hasRegion && (Array.isArray(value) ? value.length > 0 : value)) {
      isRequired.onChange(true);
    }
  }

  return (
    <>
      <DistanceInput
        value={distance.value}
        onChange={value => changeRegion(distance, value)}
      />
      <SelectInput
        icon="map-outline"
        label={t('region.states')}
        placeholder={t(hasRegion ? 'region.noState' : 'region.country')}
        hint={distance.value && t('region.statesHint')}
        valueLabel={ufs.value.join(', ')}
        onPress={stateSheet.open}
        onClear={() => ufs.onChange([])}
      />
      <FieldFrame
        label={t('region.municipalities')}
        hint={t('region.municipalitiesHint')}>
        <ChipRow isWrapped>
          {municipalities.value.map(municipality => (
            <Chip
              key={municipality.code}
              isSelected
              label={formatMunicipality(municipality)}
              onRemove={() =>
                municipalities.onChange(listOtherMunicipalities(municipality))
              }
            />
          ))}
          <Chip
            icon="add"
            label={t('region.addMunicipality')}
            onPress={municipalitySheet.open}
          />
        </ChipRow>
      </FieldFrame>
      {hasRegion && (
        <SwitchRow
          isPadded={false}
          title={t('region.required')}
          subtitle={t(
            isRequired.value ? 'region.requiredOn' : 'region.requiredOff',
          )}
          value={isRequired.value}
          onChange={isRequired.onChange}
        />
      )}
      <MultiOptionSheet
        isOpen={stateSheet.isOpen}
        title={t('region.states')}
        options={STATE_OPTIONS}
        values={ufs.value}
        onApply={values => changeRegion(ufs, values)}
        onClose={stateSheet.close}
      />
      {municipalitySheet.isOpen && (
        <MunicipalitySheet
          onSelect={entry =>
            changeRegion(municipalities, [
              ...listOtherMunicipalities(entry),
              entry,
            ])
          }
          onClose={municipalitySheet.close}
        />
      )}
    </>
  );
}
