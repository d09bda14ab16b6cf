import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../components';
import {useBuyerSearch} from '../../hooks/useReference';
import {formatCnpj} from '../../utils/cnpj';
import {joinParts} from '../../utils/text';
import Lookup from '../rules/Lookup';

function BuyerLookup(lookupProps) {
  const {t} = useTranslation('search');
  const [text, setText] = useState('');

  function describeBuyer(buyer) {
    const {agency, unit_name: unitName, municipality, uf} = buyer;
    const location =
      municipality && [municipality, uf].filter(Boolean).join('/');
    return {
      icon: unitName ? 'git-branch-outline' : 'business-outline',
      label: unitName ?? agency,
      description: joinParts(
        unitName ? agency : formatCnpj(buyer.agency_cnpj),
        location,
      ),
    };
  }

  return (
    <Lookup
      labels={t('buyer.lookup', {returnObjects: true})}
      text={text}
      query={useBuyerSearch(text)}
      getKey={buyer => joinParts(buyer.agency_cnpj, buyer.unit_name)}
      describeEntry={describeBuyer}
      onChangeText={setText}
      {...lookupProps}
    />
  );
}

export default function BuyerSheet({onSelect, onClose}) {
  const {t} = useTranslation('search');
  return (
    <Sheet isOpen title={t('buyer.label')} onClose={onClose}>
      <BuyerLookup onSelect={onSelect} onClose={onClose} />
    </Sheet>
  );
}
