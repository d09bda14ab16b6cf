import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMunicipalitySearch} from '../../hooks/useReference';
import LookupSheet from './LookupSheet';
import {formatMunicipality} from './ruleValues';

export default function MunicipalitySheet(sheetProps) {
  const {t} = useTranslation('rules');
  const [text, setText] = useState('');
  return (
    <LookupSheet
      labels={t('region.lookup', {returnObjects: true})}
      text={text}
      query={useMunicipalitySearch(text)}
      describeEntry={entry => ({label: formatMunicipality(entry)})}
      onChangeText={setText}
      {...sheetProps}
    />
  );
}
