import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../components';
import {useCnaeSearch} from '../../hooks/useReference';
import {formatCnae} from '../../utils/cnae';
import Lookup from './Lookup';

function CnaeLookup(lookupProps) {
  const {t} = useTranslation('rules');
  const [text, setText] = useState('');
  return (
    <Lookup
      labels={t('cnaes.lookup', {returnObjects: true})}
      text={text}
      query={useCnaeSearch(text)}
      describeEntry={({code, name}) => ({
        label: name,
        description: formatCnae(code),
      })}
      onChangeText={setText}
      {...lookupProps}
    />
  );
}

export default function CnaeSheet({onSelect, onClose}) {
  const {t} = useTranslation('rules');
  return (
    <Sheet isOpen title={t('cnaes.lookup.title')} onClose={onClose}>
      <CnaeLookup onSelect={onSelect} onClose={onClose} />
    </Sheet>
  );
}
