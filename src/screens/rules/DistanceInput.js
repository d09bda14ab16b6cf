import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, SelectInput} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import MunicipalitySheet from './MunicipalitySheet';
import {formatMunicipality} from './ruleValues';

const DEFAULT_RADIUS_KM = 100;
const PRESET_RADII_KM = [20, 50, 100, 200, 300, 500];

/** Returns "Até 100 km de Betim/MG". */
export function formatDistance({origin, radiusKm}, t) {
  return t('rules:distance.summary', {
    radiusKm,
    origin: formatMunicipality(origin),
  });
}

/** `value` is null, or `{origin, radiusKm}` where `origin` is a municipality of the API. */
export default function DistanceInput({value, onChange}) {
  const {t} = useTranslation('rules');
  const sheet = useDisclosure();
  const radiusKm = value?.radiusKm ?? DEFAULT_RADIUS_KM;
  // The API accepts radii that are not presets.
  const radiiKm = [...new Set([...PRESET_RADII_KM, radiusKm])].sort(
    (first, second) => first - second,
  );

  return (
    <>
      <SelectInput
        icon="navigate-outline"
        label={t('distance.label')}
        placeholder={t('distance.placeholder')}
        valueLabel={value && formatDistance(value, t)}
        hint={t('distance.hint')}
        onPress={sheet.open}
        onClear={() => onChange(null)}
      />
      {value && (
        <ChipRow isWrapped>
          {radiiKm.map(optionKm => (
            <Chip
              key={optionKm}
              label={t('distance.radius', {radiusKm: optionKm})}
              isSelected={optionKm === radiusKm}
              onPress={() => onChange({...value, radiusKm: optionKm})}
            />
          ))}
        </ChipRow>
      )}
      {sheet.isOpen && (
        <MunicipalitySheet
          title={t('distance.lookupTitle')}
          onSelect={origin => onChange({origin, radiusKm})}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
