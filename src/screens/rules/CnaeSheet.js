import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCnaeSearch} from '../../hooks/useReference';
import {formatCnae} from '../../utils/cnae';
import LookupSheet from './LookupSheet';

export default function CnaeSheet(sheetProps) {
  const {t} = useTranslation('rules');
  const [text, setText] = useState('');
  return (
    <LookupSheet
      labels={t('cnaes.lookup', {returnObjects: true})}
      text={text}
      query={useCnaeSearch(text)}
      describeEntry={({code, name}) => ({
        label: name,
        description: formatCnae(code),
      })}
      onChangeText={setText}
      {...sheetProps}
    />
  );
}
