import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  DiscardGuard,
  ErrorBanner,
  FormScreen,
  IconButton,
  Text,
} from '../../components';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useRole} from '../../hooks/useSession';
import {applyEdit} from '../../offline/sheetProjection';
import {spacing} from '../../styles';
import {formatUnitPrice} from '../../utils/money';
import {calculateLine} from '../../utils/pricing/lineCalculation';
import {formatValueInput} from '../../utils/pricing/valueText';
import {joinParts} from '../../utils/text';
import ExpandableText from '../notice/ExpandableText';
import {collapseWhitespace} from '../prices/priceText';
import BidOutcome from './BidOutcome';
import LineMenu from './LineMenu';
import PriceReferences from './PriceReferences';
import ProductField from './ProductField';
import SheetHeader from './SheetHeader';
import {describeLineName, isDiscountSheet} from './sheetText';
import {useQuickEdit} from './useQuickEdit';
import {useSheetForm} from './useSheetForm';
import ValueField, {FieldRow, validateRates} from './ValueField';
import {WarningBanners} from './Warnings';

const FIELD_ROWS = [
  ['brand', 'model'],
  ['unit_cost', 'unit_freight'],
  ['tax_percent', 'margin_percent'],
];
// The editor shows the initial proposal, whatever the session made of it.
const NO_FINAL_BID = {final_unit_price: null, final_discount_percent: null};

function describePriceHistory(line, t) {
  const describe = (key, price) =>
    price && t(`editor.${key}`, {value: formatUnitPrice(price)});
  return joinParts(
    describe('finalPrice', line.price !== line.initial_price && line.price),
    describe('lastPrice', line.last_unit_price),
  );
}

function EditorFooter({position, canEdit, onOpen, onClose}) {
  const {t} = useTranslation('priceSheet');
  const {previousNumber, nextNumber} = position;
  const hasNext = nextNumber !== undefined;
  return (
    <>
      <IconButton
        icon="chevron-back"
        variant="tinted"
        label={t('editor.previous')}
        disabled={previousNumber === undefined}
        onPress={() => onOpen(previousNumber)}
      />
      <Button
        isExpanded
        variant={hasNext ? 'secondary' : 'primary'}
        label={t(canEdit ? 'editor.finish' : 'common:actions.close')}
        onPress={onClose}
      />
      {hasNext && (
        <Button
          isExpanded
          label={t('editor.next')}
          onPress={() => onOpen(nextNumber)}
        />
      )}
    </>
  );
}

/**
 * Prices one line, and saves it on the way to another. `focus` is a ref with the name of
 * the focused field, so that the next line opens on the same one, like a spreadsheet's column.
 */
export default function LineEditor({
  card,
  sheet,
  line,
  position,
  focus,
  banners,
  onOpen,
}) {
  const {t} = useTranslation('priceSheet');
  const {canEdit} = useRole();
  const closeScreen = useCloseScreen();
  const [isDiscount] = useState(isDiscountSheet(sheet));
  const bidName = isDiscount ? 'discount_percent' : 'unit_price';
  const names = [...FIELD_ROWS.flat(), bidName];
  const {form, values, editing, save} = useSheetForm({
    card,
    sheet,
    record: line,
    names,
  });
  const {applyChange, removeLines} = useQuickEdit(card, sheet);
  const [firstFocusedName] = useState(focus.current);
  const [isClosing, setIsClosing] = useState(false);
  const preview = calculateLine(
    applyEdit(line, {...values, ...NO_FINAL_BID}),
    sheet.settings,
  );

  // An effect runs after the `DiscardGuard` has been disabled.
  useEffect(() => {
    if (isClosing) {
      closeScreen();
    }
  }, [closeScreen, isClosing]);

  const saveAndClose = () => save(() => setIsClosing(true));
  const saveAndOpen = number => save(() => onOpen(number));

  function submitField(name) {
    if (name !== bidName) {
      form.setFocus(names[names.indexOf(name) + 1]);
    } else if (position.nextNumber === undefined) {
      saveAndClose();
    } else {
      saveAndOpen(position.nextNumber);
    }
  }

  const getFieldProps = name => ({
    control: form.control,
    name,
    editable: canEdit,
    autoFocus: name === firstFocusedName,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onFocus: () => (focus.current = name),
    onSubmitEditing: () => submitField(name),
  });
  const setBid = value =>
    form.setValue(bidName, formatValueInput(bidName, value), {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <FormScreen
      header={
        <>
          <SheetHeader
            eyebrow={joinParts(
              t('editor.position', position),
              line.lot && t('lot', {name: line.lot}),
            )}
            title={describeLineName(line)}
            actions={
              canEdit && (
                <LineMenu
                  card={card}
                  sheet={sheet}
                  line={line}
                  onRemove={() => removeLines([line])}
                />
              )
            }
          />
          {banners}
        </>
      }
      footer={
        <EditorFooter
          position={position}
          canEdit={canEdit}
          onOpen={saveAndOpen}
          onClose={saveAndClose}
        />
      }
      contentContainerStyle={styles.content}>
      <ErrorBanner error={editing.error} />
      <ExpandableText
        text={collapseWhitespace(line.description)}
        collapsedLineCount={2}
      />
      <ProductField line={line} disabled={!canEdit} onChange={applyChange} />
      {FIELD_ROWS.map(row => (
        <FieldRow key={row[0]}>
          {row.map(name => (
            <ValueField
              key={name}
              isInRow
              validate={name === 'margin_percent' ? validateRates : undefined}
              {...getFieldProps(name)}
            />
          ))}
        </FieldRow>
      ))}
      <PriceReferences
        noticeId={card.notice_id}
        line={preview}
        isDiscount={isDiscount}
        onUse={canEdit && setBid}
      />
      <View style={styles.bid}>
        <ValueField
          decimalLimit={!isDiscount && sheet.settings.price_decimals}
          hint={describePriceHistory(line, t)}
          {...getFieldProps(bidName)}
        />
        {isDiscount && Boolean(preview.price) && (
          <Text color="textSecondary">
            {t('editor.resultingPrice', {
              value: formatUnitPrice(preview.price),
            })}
          </Text>
        )}
        <BidOutcome totals={preview} />
      </View>
      <WarningBanners
        line={preview}
        onResolve={canEdit && (edit => applyChange({edit}))}
      />
      <DiscardGuard isEnabled={form.formState.isDirty && !isClosing} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  bid: {gap: spacing.sm},
});
