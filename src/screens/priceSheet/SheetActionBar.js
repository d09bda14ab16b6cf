import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBar, Button, IconButton, OptionSheet} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useRole} from '../../hooks/useSession';
import {getResult} from '../../utils/pricing/lineCalculation';
import {listActiveLines} from '../../utils/pricing/sheetCalculation';
import {FINAL_STAGES, STAGES_BEFORE_SUBMISSION} from '../../utils/stages';
import FillPricesSheet from './FillPricesSheet';
import RatesSheet from './RatesSheet';
import RulesSheet from './RulesSheet';
import TypedLineSheet from './TypedLineSheet';

const FORMS = {
  fill: FillPricesSheet,
  rates: RatesSheet,
  rules: RulesSheet,
  type: TypedLineSheet,
};
const ROUTES = {
  add: 'PriceSheetAddItems',
  session: 'BidSession',
  results: 'ItemResults',
  file: 'PriceSheetFile',
};
const ICONS = {
  add: 'add',
  price: 'create-outline',
  fill: 'flash-outline',
  rates: 'calculator-outline',
  select: 'checkbox-outline',
  rules: 'options-outline',
  proposal: 'document-text-outline',
  session: 'hammer-outline',
  results: 'trophy-outline',
  file: 'grid-outline',
};
const EDITOR_ACTIONS = ['fill', 'rates', 'select', 'rules'];
const READER_ACTIONS = ['proposal', 'session', 'results', 'file'];
const ACTIONS_WITHOUT_LINES = ['rates', 'rules', 'file'];

/** The next step of the bid. */
function getMainAction(
  card,
  {lines, totals, has_final_bid: hasFinalBid},
  canEdit,
) {
  if (lines.length === 0) {
    return canEdit ? 'add' : null;
  }
  if (FINAL_STAGES.includes(card.stage) || lines.some(getResult)) {
    return 'results';
  }
  const pricedCount = totals.priced_line_count;
  const isPreparing =
    STAGES_BEFORE_SUBMISSION.includes(card.stage) && !hasFinalBid;
  const isPricing =
    pricedCount === 0 || (isPreparing && pricedCount < totals.line_count);
  if (canEdit && isPricing) {
    return 'price';
  }
  return isPreparing ? 'proposal' : 'session';
}

export default function SheetActionBar({
  card,
  sheet,
  onStartPricing,
  onStartSelecting,
}) {
  const {t} = useTranslation('priceSheet');
  const navigation = useNavigation();
  const {canEdit} = useRole();
  const menu = useDisclosure();
  const [formName, setFormName] = useState(null);
  const mainAction = getMainAction(card, sheet, canEdit);
  const lines = listActiveLines(sheet.lines);
  const Form = FORMS[formName];
  const closeForm = () => setFormName(null);

  function startAction(action) {
    if (action === 'add' && card.is_manual) {
      setFormName('type');
    } else if (action === 'proposal') {
      navigation.setParams({tab: 'documents'});
    } else if (action in ROUTES) {
      navigation.navigate(ROUTES[action], {opportunityId: card.id});
    } else if (action in FORMS) {
      setFormName(action);
    } else {
      (action === 'price' ? onStartPricing : onStartSelecting)();
    }
  }

  if (!mainAction) {
    return null;
  }
  const menuOptions = [...(canEdit ? EDITOR_ACTIONS : []), ...READER_ACTIONS]
    .filter(key => lines.length > 0 || ACTIONS_WITHOUT_LINES.includes(key))
    .map(key => ({
      value: key,
      icon: ICONS[key],
      label: t(`menu.${key}`),
      description: t(`menuHints.${key}`),
    }));
  return (
    <>
      <ActionBar>
        <IconButton
          icon="ellipsis-horizontal"
          variant="tinted"
          label={t('menu.title')}
          onPress={menu.open}
        />
        {canEdit && mainAction !== 'add' && (
          <IconButton
            icon="add"
            variant="tinted"
            label={t('menu.add')}
            onPress={() => startAction('add')}
          />
        )}
        <Button
          isExpanded
          icon={ICONS[mainAction]}
          label={t(`menu.${mainAction}`)}
          onPress={() => startAction(mainAction)}
        />
      </ActionBar>
      <OptionSheet
        isOpen={menu.isOpen}
        title={t('title')}
        options={menuOptions}
        onSelect={startAction}
        onClose={menu.close}
      />
      {Form && (
        <Form
          card={card}
          sheet={sheet}
          lines={
            formName === 'fill' ? lines.filter(({price}) => !price) : lines
          }
          onSaved={closeForm}
          onClose={closeForm}
        />
      )}
    </>
  );
}
