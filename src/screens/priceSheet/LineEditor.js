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
import {formatValueInput, toTexts} from '../../utils/pricing/valueText';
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
];
// These rarely differ from the company's defaults, so they follow the price.
const RATE_FIELDS = ['tax_percent', 'margin_percent'];
// A description of up to this length fits in the header.
const HEADER_CHARACTER_COUNT = 20;
// The editor shows the initial proposal, without the session's final bid.
const NO_FINAL_BID = {final_unit_price: null, final_discount_percent: null};

function describePriceHistory(line, t) {
  const describePrice = (key, price) =>
    price && t(`editor.${key}`, {value: formatUnitPrice(price)});
  return joinParts(
    describePrice(
      'finalPrice',
      line.price !== line.initial_price && line.price,
    ),
    describePrice('lastPrice', line.last_unit_price),
  );
}

function EditorFooter({position, canEdit, onOpen, onClose}) {
  const {t} = useTranslation('priceSheet');
  const {previousLine, nextLine} = position;
  return (
    <View style={styles.buttons}>
      <IconButton
        icon="chevron-back"
        variant="tinted"
        label={t('editor.previous')}
        disabled={!previousLine}
        onPress={() => onOpen(previousLine)}
      />
      <Button
        isExpanded
        variant={nextLine ? 'secondary' : 'primary'}
        label={t(canEdit ? 'editor.finish' : 'common:actions.close')}
        onPress={onClose}
      />
      {nextLine && (
        <Button
          isExpanded
          label={t('editor.next')}
          onPress={() => onOpen(nextLine)}
        />
      )}
    </View>
  );
}

/**
 * Prices one line, and saves it before opening another. The inputs stay mounted, so the
 * keyboard stays on the same field, like the cursor in a spreadsheet's column.
 */
export default function LineEditor({
  card,
  sheet,
  line,
  position,
  banners,
  onOpen,
}) {
  const {t} = useTranslation('priceSheet');
  const {canEdit} = useRole();
  const closeScreen = useCloseScreen();
  const [isDiscount] = useState(isDiscountSheet(sheet));
  const bidName = isDiscount ? 'discount_percent' : 'unit_price';
  const names = [...FIELD_ROWS.flat(), bidName, ...RATE_FIELDS];
  const {form, values, editMutation, save} = useSheetForm({
    card,
    sheet,
    record: line,
    names,
  });
  const {applyChange, removeLines} = useQuickEdit(card, sheet);
  const [isClosing, setIsClosing] = useState(false);
  const description = collapseWhitespace(line.description);
  // While 0,50 is being typed the price is zero, which must not show a warning.
  const typedValues =
    values.unit_price === '0.00' ? {...values, unit_price: null} : values;
  const preview = calculateLine(
    applyEdit(line, {...typedValues, ...NO_FINAL_BID}),
    sheet.settings,
  );

  // An effect runs after the `DiscardGuard` has been disabled.
  useEffect(() => {
    if (isClosing) {
      closeScreen();
    }
  }, [closeScreen, isClosing]);

  const saveAndClose = () => save(() => setIsClosing(true));
  const saveAndOpen = otherLine =>
    save(() => {
      form.reset(toTexts(otherLine, names));
      onOpen(otherLine);
    });

  function submitField(name) {
    if (name !== bidName) {
      form.setFocus(names[names.indexOf(name) + 1] ?? bidName);
    } else if (!position.nextLine) {
      saveAndClose();
    } else {
      saveAndOpen(position.nextLine);
    }
  }

  const getFieldProps = name => ({
    control: form.control,
    name,
    editable: canEdit,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => submitField(name),
  });
  const renderRow = row => (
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
  );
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
              describeLineName(line),
              t('editor.position', position),
            )}
            subject={description}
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
        <View style={styles.footer}>
          <BidOutcome totals={preview} />
          <EditorFooter
            position={position}
            canEdit={canEdit}
            onOpen={saveAndOpen}
            onClose={saveAndClose}
          />
        </View>
      }
      contentContainerStyle={styles.content}>
      <ErrorBanner error={editMutation.error} />
      {description.length > HEADER_CHARACTER_COUNT && (
        <ExpandableText text={description} collapsedLineCount={2} />
      )}
      <ProductField line={line} disabled={!canEdit} onChange={applyChange} />
      {FIELD_ROWS.map(renderRow)}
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
      </View>
      <WarningBanners
        line={preview}
        onResolve={canEdit && (edit => applyChange({edit}))}
      />
      {renderRow(RATE_FIELDS)}
      <DiscardGuard isEnabled={form.formState.isDirty && !isClosing} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  bid: {gap: spacing.sm},
  footer: {flex: 1, gap: spacing.sm},
  buttons: {flexDirection: 'row', gap: spacing.sm},
});
