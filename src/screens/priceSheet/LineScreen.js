import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Screen} from '../../components';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import SyncBanners from '../board/SyncBanners';
import LineEditor from './LineEditor';
import SheetLoader from './SheetLoader';

function getPosition(numbers, itemNumber) {
  const index = numbers.indexOf(itemNumber);
  return {
    number: index + 1,
    total: numbers.length,
    previousNumber: numbers[index - 1],
    nextNumber: numbers[index + 1],
  };
}

function LinePager({card, query, firstNumber, itemNumbers}) {
  const sheet = query.data;
  const closeScreen = useCloseScreen();
  const [itemNumber, setItemNumber] = useState(firstNumber);
  const focus = useRef(null);
  const lines = new Map(sheet.lines.map(line => [line.item_number, line]));
  const numbers = (itemNumbers ?? [...lines.keys()]).filter(number =>
    lines.has(number),
  );
  const isRemoved = !lines.has(itemNumber);

  useEffect(() => {
    if (isRemoved) {
      closeScreen();
    }
  }, [closeScreen, isRemoved]);
  // Someone who closed the keyboard is reading, so the next line does not open it.
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidHide', () => {
      focus.current = null;
    });
    return () => listener.remove();
  }, []);

  return isRemoved ? (
    <Screen />
  ) : (
    <LineEditor
      key={itemNumber}
      card={card}
      sheet={sheet}
      line={lines.get(itemNumber)}
      position={getPosition(numbers, itemNumber)}
      focus={focus}
      banners={<SyncBanners query={query} />}
      onOpen={setItemNumber}
    />
  );
}

/** Opens `itemNumber`, and walks through `itemNumbers` or else the whole sheet. */
export default function LineScreen({route}) {
  const {opportunityId, itemNumber, itemNumbers} = route.params;
  const {t} = useTranslation('priceSheet');
  return (
    <SheetLoader
      opportunityId={opportunityId}
      title={t('item', {number: itemNumber})}>
      {loaded => (
        <LinePager
          {...loaded}
          firstNumber={itemNumber}
          itemNumbers={itemNumbers}
        />
      )}
    </SheetLoader>
  );
}
