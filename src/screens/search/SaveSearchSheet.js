import {useNavigation} from '@react-navigation/native';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  FormSheet,
  Sheet,
  SwitchField,
  Text,
  TextField,
} from '../../components';
import {useCreateRule, useUpdateRule} from '../../hooks/useRules';
import {useNoticeCount} from '../../hooks/useSearch';
import {showToast} from '../../stores/toastStore';
import {getErrorCode} from '../../utils/errors';
import {formatCount} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import SavedSearchLimits from './SavedSearchLimits';
import SearchChips from './SearchChips';
import {
  buildSearchDefinition,
  buildSearchParams,
  omitStatusFilter,
} from './searchFilters';
import {useActiveFilters} from './useFilterLabels';

const MAX_NAME_LENGTH = 80;
const NO_DEADLINE = {deadline_from: null, deadline_to: null};

/** Returns the key of the texts for saving this search. */
export function getSaveMode(text, filters, rule) {
  if (rule) {
    return 'update';
  }
  if (text || !filters.buyer) {
    return 'save';
  }
  return filters.buyer.unit_name ? 'followUnit' : 'followAgency';
}

function suggestRuleName(text, activeFilters) {
  const labels = activeFilters.map(({label}) => label);
  const name = joinParts(text.replace(/\s+/g, ' '), ...labels);
  return (
    name.charAt(0).toUpperCase() +
    Array.from(name.slice(1))
      .slice(0, MAX_NAME_LENGTH - 1)
      .join('')
  );
}

function RuleOutcome({query, filters}) {
  const {t} = useTranslation('search');
  const params = buildSearchParams(query, {...filters, status: ['open']});
  const {data} = useNoticeCount(params);
  const countKey = data?.is_capped ? 'save.cappedCount' : 'save.count';
  const feedText = data
    ? t(countKey, {count: data.count, total: formatCount(data.count)})
    : t('save.explanation');
  const alertText = t(
    query.q || filters.buyer ? 'save.alerts' : 'save.noAlerts',
  );
  return <Text color="textSecondary">{`${feedText} ${alertText}`}</Text>;
}

function RuleLimitSheet({title, onClose}) {
  const {t} = useTranslation('search');
  const navigation = useNavigation();

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  return (
    <Sheet isOpen title={title} onClose={onClose}>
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

/** Saves the search as a new rule, or in place of the search of `rule`. */
export default function SaveSearchSheet({
  query,
  filters,
  rule,
  onSaved,
  onClose,
}) {
  const {t} = useTranslation('search');
  const navigation = useNavigation();
  const creation = useCreateRule();
  const update = useUpdateRule(rule?.id);
  const mutation = rule ? update : creation;
  const mode = getSaveMode(query.q, filters, rule);
  const activeFilters = useActiveFilters(omitStatusFilter(filters));
  const {control, handleSubmit} = useForm({
    defaultValues: {
      name: rule?.name ?? suggestRuleName(query.q, activeFilters),
      keepsDeadline: true,
    },
  });
  const keepsDeadline = useWatch({control, name: 'keepsDeadline'});
  const savedFilters = keepsDeadline ? filters : {...filters, ...NO_DEADLINE};

  function confirmSave(savedRule) {
    onClose();
    onSaved?.();
    showToast({
      message: t(`save.done.${mode}`),
      actionLabel: t('save.viewRule'),
      onAction: () => navigation.navigate('RuleForm', {ruleId: savedRule.id}),
    });
  }

  // After a conflict, saving again replaces the search that the teammate saved.
  const hasConflict = getErrorCode(mutation.error) === 'edit_conflict';
  const seenRule = hasConflict ? mutation.error.response.data.current : rule;

  function saveRule({name}) {
    const search = buildSearchDefinition(query, savedFilters);
    const request = rule
      ? {name, search, previous: {name: seenRule.name, search: seenRule.search}}
      : {name, search};
    mutation.mutate(request, {onSuccess: confirmSave});
  }

  const title = t(`save.action.${mode}`);
  if (getErrorCode(mutation.error) === 'rule_limit_reached') {
    return <RuleLimitSheet title={title} onClose={onClose} />;
  }

  return (
    <FormSheet
      title={title}
      submitLabel={t(rule ? 'common:actions.save' : 'save.submit')}
      mutation={mutation}
      errorNamespace={hasConflict ? 'search' : 'rules'}
      onSubmit={handleSubmit(saveRule)}
      onClose={onClose}>
      <RuleOutcome query={query} filters={savedFilters} />
      <SearchChips text={query.q} filters={savedFilters} />
      <SavedSearchLimits query={query} filters={savedFilters} />
      {Boolean(filters.deadline_from || filters.deadline_to) && (
        <SwitchField
          control={control}
          name="keepsDeadline"
          label={t('save.keepDeadline')}
          hint={t('save.keepDeadlineHint')}
        />
      )}
      <TextField
        isRequired
        control={control}
        name="name"
        label={t('save.name')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
