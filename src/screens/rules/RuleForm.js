import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  DiscardGuard,
  FormScreen,
  Header,
  HeaderDeleteButton,
  SectionTitle,
  SwitchField,
  Text,
  TextField,
  TextLink,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLeaveOnSuccess} from '../../hooks/useLeaveOnSuccess';
import {
  useCreateRule,
  useDeleteRule,
  useUpdateRule,
} from '../../hooks/useRules';
import {showErrorToast} from '../../stores/toastStore';
import {spacing} from '../../styles';
import CnaeField from './CnaeField';
import FilterFields from './FilterFields';
import KeywordField from './KeywordField';
import KeywordJoinBanner from './KeywordJoinBanner';
import PreviewSheet from './PreviewSheet';
import PreviewSummary from './PreviewSummary';
import RegionFields from './RegionFields';
import {
  convertToFormValues,
  convertToRequest,
  hasCriteria,
  listKeywords,
} from './ruleValues';
import {useRuleHelp} from './useRuleHelp';

const MAX_NAME_LENGTH = 200;

function Section({title, children}) {
  return (
    <Card style={styles.section}>
      {title && <SectionTitle title={title} />}
      {children}
    </Card>
  );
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
  const {preview, previewedKeywords, suggestions} = useRuleHelp(form);
  const previewSheet = useDisclosure();
  const createRule = useCreateRule();
  const updateRule = useUpdateRule(rule.id);
  const deleteRule = useDeleteRule(rule.id);
  const saveRule = rule.id ? updateRule : createRule;
  useLeaveOnSuccess(saveRule, t('form.saved'));
  useLeaveOnSuccess(deleteRule, t('form.deleted'));

  const changeValue = (name, value) =>
    form.setValue(name, value, {shouldDirty: true});
  const submitForm = form.handleSubmit(values =>
    saveRule.mutate(convertToRequest(values), {
      onError: error => showErrorToast(error, 'rules'),
    }),
  );

  function joinKeywords(joinedKeywords) {
    const newerKeywords = listKeywords(form.getValues('included')).filter(
      keyword => !previewedKeywords.includes(keyword),
    );
    const keywords = [...new Set([...joinedKeywords, ...newerKeywords])];
    changeValue('included', {keywords, draft: ''});
  }

  const joinBanner = preview.data?.keyword_join &&
    !preview.isPlaceholderData && (
      <KeywordJoinBanner preview={preview.data} onJoin={joinKeywords} />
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
      {isFirstRun && <Text color="textSecondary">{t('firstRun.message')}</Text>}
      <Section title={t('form.activity')}>
        <KeywordField
          control={control}
          name="included"
          suggestions={suggestions?.keywords}
          validate={values =>
            hasCriteria(convertToRequest(values)) || t('form.criteriaRequired')
          }
        />
        <CnaeField control={control} suggestions={suggestions?.cnaes} />
        {!previewSheet.isOpen && joinBanner}
      </Section>
      <Section title={t('region.title')}>
        <RegionFields control={control} />
      </Section>
      <Section title={t('filters.title')}>
        <FilterFields
          control={control}
          modalityNames={rule.modality_names}
          onChangeValue={changeValue}
        />
      </Section>
      <Section>
        <TextField
          control={control}
          name="name"
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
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
      </Section>
      {previewSheet.isOpen && preview.data && (
        <PreviewSheet
          preview={preview.data}
          joinBanner={joinBanner}
          onClose={previewSheet.close}
        />
      )}
      <DiscardGuard
        isEnabled={
          formState.isDirty && !saveRule.isSuccess && !deleteRule.isSuccess
        }
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.lg},
  skip: {paddingHorizontal: spacing.md},
});
