import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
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
  TextLink,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useEditForm} from '../../hooks/useEditForm';
import {useLeaveOnSuccess} from '../../hooks/useLeaveOnSuccess';
import {
  useCreateRule,
  useDeleteRule,
  useUpdateRule,
} from '../../hooks/useRules';
import {showErrorToast} from '../../stores/toastStore';
import {spacing} from '../../styles';
import PastAwardsBanner from '../market/PastAwardsBanner';
import CompletionBanner from './CompletionBanner';
import {buildConflictFields} from './conflictFields';
import FilterFields from './FilterFields';
import FormSection from './FormSection';
import KeywordJoinBanner from './KeywordJoinBanner';
import OfferField from './OfferField';
import PreviewSheet from './PreviewSheet';
import PreviewSummary from './PreviewSummary';
import RegionFields from './RegionFields';
import {convertToFormValues, convertToRequest} from './ruleValues';
import TermsSection from './TermsSection';
import {useLivePreview} from './useLivePreview';
import {useTradeDraft} from './useTradeDraft';

const MAX_NAME_LENGTH = 200;

/** Omits the offer, since a change to it would be applied to the terms. */
function convertToStoredValues(rule) {
  const {offer, ...values} = convertToFormValues(rule);
  return values;
}

function FirstRunHeader() {
  const {t} = useTranslation('rules');
  const navigation = useNavigation();
  return (
    <Header
      eyebrow={t('firstRun.eyebrow')}
      title={t('firstRun.title')}
      actions={
        <TextLink
          label={t('firstRun.skip')}
          color="onHeader"
          onPress={() => navigation.goBack()}
          style={styles.skip}
        />
      }
    />
  );
}

/** Edits `rule` if it has an id, and otherwise creates a rule that starts from its values. */
export default function RuleForm({rule = {}, isFirstRun}) {
  const {t} = useTranslation('rules');
  const form = useForm({defaultValues: convertToFormValues(rule)});
  const {control, formState} = form;
  const preview = useLivePreview(form);
  const tradeDraft = useTradeDraft(form);
  const previewSheet = useDisclosure();
  const createRule = useCreateRule();
  const updateRule = useUpdateRule(rule.id);
  const deleteRule = useDeleteRule(rule.id);
  const saveRule = rule.id ? updateRule : createRule;
  useLeaveOnSuccess(saveRule, t('form.saved'));
  useLeaveOnSuccess(deleteRule, t('form.deleted'));

  const changeValue = (name, value) =>
    form.setValue(name, value, {shouldDirty: true});
  const {submit, conflict} = useEditForm({
    form,
    mutation: saveRule,
    record: rule.id && rule,
    toValues: convertToStoredValues,
    toRequest: convertToRequest,
    callbacks: {onError: error => showErrorToast(error, 'rules')},
  });
  const saveValues = form.handleSubmit(submit);
  // Text typed just before saving becomes part of the rule. A failure shows beside its field.
  const submitForm = () =>
    tradeDraft.applyOffer().then(saveValues, () => form.setFocus('offer'));

  const joinKeywords = () =>
    changeValue('included', {...form.getValues('included'), isJoined: true});
  const joinBanner = preview.data?.keyword_join &&
    !preview.isPlaceholderData && (
      <KeywordJoinBanner preview={preview.data} onJoin={joinKeywords} />
    );
  const termsSection = (
    <TermsSection
      form={form}
      isNewRule={!rule.id}
      joinBanner={!previewSheet.isOpen && !rule.is_incomplete && joinBanner}
    />
  );
  const deleteButton = rule.id && (
    <HeaderDeleteButton
      label={t('form.delete')}
      title={t('form.deleteTitle')}
      message={t('form.deleteMessage')}
      mutation={deleteRule}
    />
  );

  return (
    <FormScreen
      header={
        isFirstRun ? (
          <FirstRunHeader />
        ) : (
          <Header
            hasBack
            title={t(rule.id ? 'form.editTitle' : 'form.newTitle')}
            actions={deleteButton}
          />
        )
      }
      footer={
        <>
          <PreviewSummary query={preview} onOpen={previewSheet.open} />
          <Button
            label={t('common:actions.save')}
            isBusy={saveRule.isPending || saveRule.isSuccess}
            onPress={submitForm}
          />
        </>
      }>
      {!rule.id && <PastAwardsBanner target="rule" />}
      {isFirstRun && <Text color="textSecondary">{t('firstRun.message')}</Text>}
      {rule.is_incomplete && (
        <CompletionBanner completion={tradeDraft.completion} />
      )}
      <FormSection>
        <OfferField control={control} tradeDraft={tradeDraft} />
      </FormSection>
      {!isFirstRun && termsSection}
      <FormSection title={t('region.title')}>
        <RegionFields control={control} />
      </FormSection>
      {/* A first rule's terms are generated, and would push the region two screens down. */}
      {isFirstRun && termsSection}
      <FormSection title={t('filters.title')}>
        <FilterFields
          form={form}
          modalityNames={rule.modality_names}
          onChangeValue={changeValue}
        />
      </FormSection>
      <FormSection>
        <TextField
          control={control}
          name="name"
          label={t('form.name')}
          placeholder={
            rule.has_automatic_name ? rule.name : t('form.namePlaceholder')
          }
          hint={t('form.nameHint')}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
        />
        {rule.id && (
          <SwitchField
            control={control}
            name="active"
            label={t('form.active')}
            hint={t('form.activeHint')}
          />
        )}
      </FormSection>
      {previewSheet.isOpen && preview.data && (
        <PreviewSheet
          preview={preview.data}
          joinBanner={joinBanner}
          onClose={previewSheet.close}
        />
      )}
      <EditConflictSheet conflict={conflict} fields={buildConflictFields(t)} />
      <DiscardGuard
        isEnabled={
          formState.isDirty && !saveRule.isSuccess && !deleteRule.isSuccess
        }
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  skip: {paddingHorizontal: spacing.md},
});
