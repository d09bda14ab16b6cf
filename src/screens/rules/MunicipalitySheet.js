import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../components';
import {useMunicipalitySearch} from '../../hooks/useReference';
import Lookup from './Lookup';
import {formatMunicipality} from './ruleValues';

function MunicipalityLookup(lookupProps) {
  const {t} = useTranslation('rules');
  const [text, setText] = useState('');
  return (
    <Lookup
      labels={t('region.lookup', {returnObjects: true})}
      text={text}
      query={useMunicipalitySearch(text)}
      describeEntry={entry => ({label: formatMunicipality(entry)})}
      onChangeText={setText}
      {...lookupProps}
    />
  );
}

export default function MunicipalitySheet({title, onSelect, onClose}) {
  const {t} = useTranslation('rules');
  return (
    <Sheet isOpen title={title ?? t('region.lookup.title')} onClose={onClose}>
      <MunicipalityLookup onSelect={onSelect} onClose={onClose} />
    </Sheet>
  );
}
