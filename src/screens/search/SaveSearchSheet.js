import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  FormSheet,
  Sheet,
  Text,
  TextField,
} from '../../components';
import {useCreateRule} from '../../hooks/useRules';
import {showToast} from '../../stores/toastStore';
import {getErrorCode} from '../../utils/errors';
import {joinParts} from '../../utils/text';
import {buildRuleRequest, getLastingFilters} from './searchFilters';
import {useActiveFilters} from './useFilterLabels';

const MAX_NAME_LENGTH = 80;

function suggestRuleName(text, filterLabels) {
  const name = joinParts(text.replace(/\s+/g, ' '), ...filterLabels);
  return (
    name.charAt(0).toUpperCase() +
    Array.from(name.slice(1))
      .slice(0, MAX_NAME_LENGTH - 1)
      .join('')
  );
}

export default function SaveSearchSheet({text, filters, onClose}) {
  const {t} = useTranslation('search');
  const navigation = useNavigation();
  const creation = useCreateRule();
  const filterLabels = useActiveFilters(getLastingFilters(filters)).map(
    ({label}) => label,
  );
  const {control, handleSubmit} = useForm({
    defaultValues: {name: suggestRuleName(text, filterLabels)},
  });

  function confirmCreation(rule) {
    onClose();
    showToast({
      message: t('save.saved'),
      actionLabel: t('save.viewRule'),
      onAction: () => navigation.navigate('RuleForm', {ruleId: rule.id}),
    });
  }

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  if (getErrorCode(creation.error) === 'rule_limit_reached') {
    return (
      <Sheet isOpen title={t('save.action')} onClose={onClose}>
        <EmptyState
          illustration="premium"
          title={t('common:premium.rules.title')}
          message={t('common:premium.rules.message')}
          actionLabel={t('common:premium.seePlans')}
          onAction={() => openScreen('Subscription', {feature: 'rules'})}>
          <Button
            variant="text"
            label={t('save.editExisting')}
            onPress={() => openScreen('Rules')}
          />
        </EmptyState>
      </Sheet>
    );
  }

  return (
    <FormSheet
      title={t('save.action')}
      submitLabel={t('save.submit')}
      mutation={creation}
      errorNamespace="rules"
      onSubmit={handleSubmit(({name}) =>
        creation.mutate(
          {name, ...buildRuleRequest(text, filters)},
          {onSuccess: confirmCreation},
        ),
      )}
      onClose={onClose}>
      <Text color="textSecondary">{t('save.explanation')}</Text>
      <ChipRow isWrapped>
        {Boolean(text) && <Chip icon="search" label={text} />}
        {filterLabels.map(label => (
          <Chip key={label} label={label} />
        ))}
      </ChipRow>
      <TextField
        isRequired
        control={control}
        name="name"
        label={t('save.name')}
        hint={t('save.hint')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
