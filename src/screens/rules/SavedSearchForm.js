import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DiscardGuard,
  EditConflictSheet,
  FormScreen,
  Header,
  HeaderDeleteButton,
  SwitchField,
  Text,
  TextField,
} from '../../components';
import {useEditForm} from '../../hooks/useEditForm';
import {useLeaveOnSuccess} from '../../hooks/useLeaveOnSuccess';
import {useDeleteRule, useUpdateRule} from '../../hooks/useRules';
import {openTab} from '../../navigation/openRoute';
import {showErrorToast} from '../../stores/toastStore';
import SavedSearchLimits from '../search/SavedSearchLimits';
import SearchChips from '../search/SearchChips';
import {readSavedSearch} from '../search/searchFilters';
import {buildConflictFields} from './conflictFields';
import FormSection from './FormSection';

const MAX_NAME_LENGTH = 200;

function pickEditedValues({name, active}) {
  return {name, active};
}

/** Edits a rule that was made of a search. The search itself is edited in Search. */
export default function SavedSearchForm({rule}) {
  const {t} = useTranslation('rules');
  const navigation = useNavigation();
  const form = useForm({defaultValues: pickEditedValues(rule)});
  const updateRule = useUpdateRule(rule.id);
  const deleteRule = useDeleteRule(rule.id);
  useLeaveOnSuccess(updateRule, t('form.saved'));
  useLeaveOnSuccess(deleteRule, t('form.deleted'));
  const {submit, conflict} = useEditForm({
    form,
    mutation: updateRule,
    record: rule,
    toValues: pickEditedValues,
    toRequest: pickEditedValues,
    callbacks: {onError: error => showErrorToast(error, 'rules')},
  });
  const search = readSavedSearch(rule);

  return (
    <FormScreen
      header={
        <Header
          hasBack
          title={t('form.editTitle')}
          actions={
            <HeaderDeleteButton
              label={t('form.delete')}
              title={t('form.deleteTitle')}
              message={t('form.deleteMessage')}
              mutation={deleteRule}
            />
          }
        />
      }
      footer={
        <Button
          isExpanded
          label={t('common:actions.save')}
          isBusy={updateRule.isPending || updateRule.isSuccess}
          onPress={form.handleSubmit(submit)}
        />
      }>
      <FormSection title={t('search:rule.title')}>
        <Text color="textSecondary">{t('search:rule.explanation')}</Text>
        <SearchChips text={search.query.q} filters={search.filters} />
        <SavedSearchLimits {...search} />
        <Button
          variant="secondary"
          icon="search"
          label={t('search:rule.edit')}
          onPress={() =>
            openTab(navigation, 'Search', {search: {...search, rule}})
          }
        />
      </FormSection>
      <FormSection>
        <TextField
          isRequired
          control={form.control}
          name="name"
          label={t('search:save.name')}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
        />
        <SwitchField
          control={form.control}
          name="active"
          label={t('form.active')}
          hint={t('form.activeHint')}
        />
      </FormSection>
      <EditConflictSheet conflict={conflict} fields={buildConflictFields(t)} />
      <DiscardGuard
        isEnabled={
          form.formState.isDirty &&
          !updateRule.isSuccess &&
          !deleteRule.isSuccess
        }
      />
    </FormScreen>
  );
}
