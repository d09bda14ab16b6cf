import {useTranslation} from 'react-i18next';
import {FormSheet, IconButton, OptionSheet} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import ItemFields, {ITEM_FIELDS} from './ItemFields';
import {useSheetForm} from './useSheetForm';

function ItemSheet({card, sheet, line, onClose}) {
  const {t} = useTranslation('priceSheet');
  const {form, editMutation, save} = useSheetForm({
    card,
    sheet,
    record: line,
    names: ITEM_FIELDS,
  });
  return (
    <FormSheet
      title={t('item', {number: line.item_number})}
      mutation={editMutation}
      onSubmit={() => save(onClose)}
      onClose={onClose}>
      <ItemFields control={form.control} />
    </FormSheet>
  );
}

/** The header's menu of the line editor. */
export default function LineMenu({onRemove, ...lineProps}) {
  const {t} = useTranslation('priceSheet');
  const menu = useDisclosure();
  const itemSheet = useDisclosure();
  const options = [
    {value: 'edit', icon: 'create-outline', label: t('editor.editItem')},
    {
      value: 'remove',
      icon: 'trash-outline',
      tone: 'error',
      label: t('menu.remove'),
    },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="header"
        label={t('common:actions.moreOptions')}
        onPress={menu.open}
      />
      <OptionSheet
        isOpen={menu.isOpen}
        title={t('item', {number: lineProps.line.item_number})}
        options={options}
        onSelect={value => (value === 'edit' ? itemSheet.open() : onRemove())}
        onClose={menu.close}
      />
      {itemSheet.isOpen && (
        <ItemSheet {...lineProps} onClose={itemSheet.close} />
      )}
    </>
  );
}
