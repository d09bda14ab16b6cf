import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../components';
import {useTrades} from '../../hooks/useRules';
import {foldText} from '../../utils/text';
import Lookup from './Lookup';

function filterTrades(trades, text) {
  const words = foldText(text).split(' ');
  return trades.filter(({name, examples}) => {
    const description = foldText([name, ...examples].join(' '));
    return words.every(word => description.includes(word));
  });
}

function TradeLookup({onSelect, onClose}) {
  const {t} = useTranslation('rules');
  const [text, setText] = useState('');
  const query = useTrades(trades => filterTrades(trades, text));
  return (
    <Lookup
      labels={t('offer.lookup', {returnObjects: true})}
      text={text}
      query={query}
      autoFocus={false}
      getKey={trade => trade.id}
      describeEntry={({name, examples}) => ({
        label: name,
        description: examples.join(', '),
      })}
      onChangeText={setText}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

export default function TradeSheet({onSelect, onClose}) {
  const {t} = useTranslation('rules');
  return (
    <Sheet isOpen title={t('offer.lookup.title')} onClose={onClose}>
      <TradeLookup onSelect={onSelect} onClose={onClose} />
    </Sheet>
  );
}
