import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import SyncBanners from '../board/SyncBanners';
import LineEditor from './LineEditor';
import SheetLoader from './SheetLoader';

function getPosition(lines, line) {
  const index = lines.indexOf(line);
  return {
    number: index + 1,
    total: lines.length,
    previousLine: lines[index - 1],
    nextLine: lines[index + 1],
  };
}

function LinePager({card, query, firstNumber, itemNumbers}) {
  const sheet = query.data;
  const closeScreen = useCloseScreen();
  const [itemNumber, setItemNumber] = useState(firstNumber);
  const lines = new Map(sheet.lines.map(line => [line.item_number, line]));
  const listedLines =
    itemNumbers?.map(number => lines.get(number)).filter(Boolean) ??
    sheet.lines;
  const isRemoved = !lines.has(itemNumber);

  useEffect(() => {
    if (isRemoved) {
      closeScreen();
    }
  }, [closeScreen, isRemoved]);

  return isRemoved ? (
    <Screen />
  ) : (
    <LineEditor
      card={card}
      sheet={sheet}
      line={lines.get(itemNumber)}
      position={getPosition(listedLines, lines.get(itemNumber))}
      banners={<SyncBanners query={query} />}
      onOpen={line => setItemNumber(line.item_number)}
    />
  );
}

/** Opens `itemNumber`, and steps through `itemNumbers` or else the whole sheet. */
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
