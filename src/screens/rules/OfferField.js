import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {
  Banner,
  Icon,
  IconText,
  Input,
  SectionTitle,
  TextLink,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {spacing, useTheme} from '../../styles';
import {getErrorMessage} from '../../utils/errors';
import CnaeSheet from './CnaeSheet';
import RemovableRow from './RemovableRow';
import {convertToRequest, hasCriteria} from './ruleValues';
import TradeSheet from './TradeSheet';

const MAX_TEXT_LENGTH = 1000;

/** "O que você vende?". `tradeDraft` turns the answer into the rule's codes and keywords. */
export default function OfferField({control, tradeDraft}) {
  const {t} = useTranslation('rules');
  const {colors} = useTheme();
  const tradeSheet = useDisclosure();
  const cnaeSheet = useDisclosure();
  const validate = (_offer, values) =>
    hasCriteria(convertToRequest(values)) || t('form.criteriaRequired');
  const {field, fieldState} = useController({
    control,
    name: 'offer',
    rules: {validate},
  });
  const offer = field.value;
  const {
    trades = [],
    unknown_words: unknownWords = [],
    excluded_keywords: exclusions = [],
  } = tradeDraft.draft ?? {};
  const draftError =
    tradeDraft.error && getErrorMessage(tradeDraft.error, 'rules');

  return (
    <View style={styles.field}>
      <SectionTitle title={t('offer.label')} />
      <Input
        ref={field.ref}
        aria-label={t('offer.label')}
        placeholder={t(`offer.${trades.length ? 'addPlaceholder' : 'example'}`)}
        hint={trades.length === 0 && t('offer.hint')}
        error={draftError || fieldState.error?.message}
        value={offer.text}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="none"
        returnKeyType="done"
        onChangeText={text => field.onChange({...offer, text})}
        trailing={
          tradeDraft.isPending && <ActivityIndicator color={colors.primary} />
        }
      />
      {trades.map(trade => (
        <RemovableRow
          key={trade.id}
          leading={<Icon name="checkmark-circle" size={22} color="primary" />}
          label={trade.name}
          title={trade.name}
          subtitle={`${trade.examples.join(', ')}…`}
          onRemove={() => tradeDraft.removeTrade(trade)}
        />
      ))}
      {exclusions.length > 0 && (
        <IconText icon="remove-circle-outline">
          {t('card.except', {exclusions: exclusions.join(', ')})}
        </IconText>
      )}
      {unknownWords.length > 0 && (
        <Banner
          tone="neutral"
          message={t('offer.unknown', {words: unknownWords.join('”, “')})}
        />
      )}
      <View style={styles.links}>
        <TextLink
          icon="list"
          label={t('offer.pickTrade')}
          onPress={tradeSheet.open}
        />
        <TextLink
          icon="barcode-outline"
          label={t('offer.pickCode')}
          onPress={cnaeSheet.open}
        />
      </View>
      {tradeSheet.isOpen && (
        <TradeSheet
          onSelect={({id}) =>
            field.onChange({...offer, trade_ids: [...offer.trade_ids, id]})
          }
          onClose={tradeSheet.close}
        />
      )}
      {cnaeSheet.isOpen && (
        <CnaeSheet
          onSelect={({code}) =>
            field.onChange({...offer, cnae_codes: [...offer.cnae_codes, code]})
          }
          onClose={cnaeSheet.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.md},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginVertical: -spacing.sm,
  },
});
