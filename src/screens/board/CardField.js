import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, MoneyField, TextField} from '../../components';
import {formatMoney, formatMoneyInput, parseMoney} from '../../utils/money';
import {MAX_REASON_LENGTH} from '../../utils/stages';

const PRESET_REASONS = ['price', 'documents', 'specification'];

export function formatFieldText(name, value) {
  return name === 'reason' ? (value ?? '') : formatMoneyInput(value);
}

export function parseFieldText(name, text) {
  return name === 'reason' ? text.trim() || null : parseMoney(text).value;
}

function ReasonField({form: {control, setValue}, stage}) {
  const {t} = useTranslation('board');
  const text = useWatch({control, name: 'reason'});
  const reasons = PRESET_REASONS.map(key => t(`reasons.${stage}.${key}`));
  return (
    <>
      <TextField
        multiline
        control={control}
        name="reason"
        label={t('fields.optionalReason')}
        placeholder={t('fields.reasonPlaceholder')}
        rules={{
          maxLength: {
            value: MAX_REASON_LENGTH,
            message: t('common:validation.maxLength', {
              count: MAX_REASON_LENGTH,
            }),
          },
        }}
      />
      <ChipRow isWrapped>
        {reasons.map(reason => (
          <Chip
            key={reason}
            label={reason}
            isSelected={text === reason}
            onPress={() => setValue('reason', reason)}
          />
        ))}
      </ChipRow>
    </>
  );
}

function AmountField({card, name, onSubmit, ...fieldProps}) {
  const {t} = useTranslation('board');
  const [hintKey, referenceValue] =
    name === 'awarded_value' && card.bid_value
      ? ['fields.bidHint', card.bid_value]
      : ['fields.estimateHint', card.notice.estimated_value];
  return (
    <MoneyField
      autoFocus
      name={name}
      label={t(`fields.${name}`)}
      hint={
        referenceValue
          ? t(hintKey, {value: formatMoney(referenceValue)})
          : undefined
      }
      rules={{
        validate: text =>
          parseMoney(text).value !== '0.00' || t('fields.positive'),
      }}
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
      {...fieldProps}
    />
  );
}

/** @param {{name: 'bid_value' | 'awarded_value' | 'reason'}} props */
export default function CardField({form, stage, name, ...amountProps}) {
  return name === 'reason' ? (
    <ReasonField form={form} stage={stage} />
  ) : (
    <AmountField control={form.control} name={name} {...amountProps} />
  );
}
