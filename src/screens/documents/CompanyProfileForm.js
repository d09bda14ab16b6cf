import {Fragment} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  DiscardGuard,
  EditConflictSheet,
  EmailField,
  FormScreen,
  SectionTitle,
  SelectField,
  SwitchField,
  Text,
  TextField,
} from '../../components';
import {useEditCompanyProfile} from '../../hooks/useCompanyProfile';
import {useEditForm} from '../../hooks/useEditForm';
import {useLeaveOnSuccess} from '../../hooks/useLeaveOnSuccess';
import {showErrorToast} from '../../stores/toastStore';
import {spacing} from '../../styles';
import LogoField from './LogoField';
import {
  convertToFormValues,
  convertToRequest,
  describeValue,
  PROFILE_FIELDS,
  PROFILE_SECTIONS,
} from './profileFields';

const MAX_TEXT_LENGTH = 200;

function ProfileField({control, name}) {
  const {t} = useTranslation('documents');
  const {isSwitch, isEmail, getOptions, isValid, input} = PROFILE_FIELDS[name];
  const fieldProps = {
    control,
    name,
    label: t(`profile.fields.${name}`),
    hint: t(`profile.hints.${name}`, {defaultValue: ''}) || undefined,
  };
  if (isSwitch) {
    return <SwitchField {...fieldProps} />;
  }
  if (getOptions) {
    return <SelectField {...fieldProps} options={getOptions(t)} />;
  }
  if (isEmail) {
    return <EmailField {...fieldProps} isRequired={false} icon={undefined} />;
  }
  const validate = text =>
    !isValid ||
    !text.trim() ||
    Boolean(isValid(text)) ||
    t(`profile.invalid.${name}`);
  return (
    <TextField
      {...fieldProps}
      maxLength={MAX_TEXT_LENGTH}
      rules={{validate}}
      {...input}
    />
  );
}

export default function CompanyProfileForm({header, profile}) {
  const {t} = useTranslation('documents');
  const mutation = useEditCompanyProfile();
  const form = useForm({
    defaultValues: convertToFormValues(profile),
    mode: 'onTouched',
  });
  const {submit, conflict} = useEditForm({
    form,
    mutation,
    record: profile,
    toValues: convertToFormValues,
    toRequest: convertToRequest,
    // A banner at the top of this long form would be outside the viewport.
    callbacks: {
      onError: error => showErrorToast(error, 'documents'),
    },
  });
  const {isDirty} = form.formState;
  useLeaveOnSuccess(mutation, t('profile.saved'));
  const conflictFields = Object.fromEntries(
    Object.keys(PROFILE_FIELDS).map(name => [
      name,
      {
        label: t(`profile.fields.${name}`),
        format: value => describeValue(t, name, value),
      },
    ]),
  );

  return (
    <FormScreen
      header={header}
      footer={
        <Button
          isExpanded
          label={t('common:actions.save')}
          isBusy={mutation.isPending}
          onPress={form.handleSubmit(submit)}
        />
      }>
      <Text color="textSecondary">{t('profile.introduction')}</Text>
      <LogoField uri={profile.logo_uri} />
      {Object.entries(PROFILE_SECTIONS).map(([section, fields]) => (
        <Fragment key={section}>
          <SectionTitle
            title={t(`profile.sections.${section}`)}
            style={styles.sectionTitle}
          />
          {Object.keys(fields).map(name => (
            <ProfileField key={name} control={form.control} name={name} />
          ))}
        </Fragment>
      ))}
      <EditConflictSheet conflict={conflict} fields={conflictFields} />
      <DiscardGuard
        isEnabled={isDirty && (mutation.isIdle || mutation.isError)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({sectionTitle: {marginTop: spacing.sm}});
