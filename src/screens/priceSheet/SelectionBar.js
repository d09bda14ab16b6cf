import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBar, Button, IconButton, OptionSheet} from '../../components';
import {useAndroidBackButton} from '../../hooks/useAndroidBackButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import FillPricesSheet from './FillPricesSheet';
import LotSheet from './LotSheet';
import RatesSheet from './RatesSheet';
import {useQuickEdit} from './useQuickEdit';

const ACTIONS = {
  fill: {icon: 'flash-outline', Form: FillPricesSheet},
  rates: {icon: 'calculator-outline', Form: RatesSheet},
  lot: {icon: 'albums-outline', Form: LotSheet},
  remove: {icon: 'trash-outline', tone: 'error'},
};

/** The actions on the selected lines. */
export default function SelectionBar({card, sheet, listedLines, selection}) {
  const {t} = useTranslation('priceSheet');
  const {removeLines} = useQuickEdit(card, sheet);
  const menu = useDisclosure();
  const [action, setAction] = useState(null);
  const isSelected = line => selection.numbers.has(line.item_number);
  const lines = sheet.lines.filter(isSelected);
  const areAllSelected = listedLines.every(isSelected);
  const Form = ACTIONS[action]?.Form;

  useAndroidBackButton(selection.stop);

  async function startAction(key) {
    setAction(key);
    if (key === 'remove' && (await removeLines(lines))) {
      selection.stop();
    }
  }

  return (
    <>
      <ActionBar>
        <IconButton
          icon="close"
          variant="tinted"
          label={t('selection.stop')}
          onPress={selection.stop}
        />
        <Button
          variant="secondary"
          label={t(areAllSelected ? 'selection.none' : 'selection.all')}
          onPress={() =>
            selection.selectLines(areAllSelected ? [] : listedLines)
          }
        />
        <Button
          isExpanded
          label={t('selection.edit', {count: lines.length})}
          disabled={lines.length === 0}
          onPress={menu.open}
        />
      </ActionBar>
      <OptionSheet
        isOpen={menu.isOpen}
        title={t('itemCount', {count: lines.length})}
        options={Object.entries(ACTIONS).map(([value, {icon, tone}]) => ({
          value,
          icon,
          tone,
          label: t(`menu.${value}`),
        }))}
        onSelect={startAction}
        onClose={menu.close}
      />
      {Form && (
        <Form
          card={card}
          sheet={sheet}
          lines={lines}
          onSaved={selection.stop}
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
}
