import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  EditConflictSheet,
  FormSheet,
  PasswordField,
  Text,
} from '../../components';
import {
  useChangePassword,
  useDeleteAccount,
  useUpdateUser,
} from '../../hooks/useAccount';
import {useEditForm} from '../../hooks/useEditForm';
import {useCurrentUser} from '../../hooks/useSession';
import {showToast} from '../../stores/toastStore';
import NameField from '../auth/NameField';

export function ChangeNameSheet({onClose}) {
  const {t} = useTranslation('settings');
  const user = useCurrentUser();
  const update = useUpdateUser();
  const form = useForm({defaultValues: {name: user.name}});
  const {submit, conflict} = useEditForm({
    form,
    mutation: update,
    record: user,
    toValues: ({name}) => ({name}),
    toRequest: ({name}) => ({name: name.trim()}),
    callbacks: {onSuccess: onClose},
  });
  const submitForm = form.handleSubmit(submit);

  if (conflict) {
    const fields = {name: {label: t('auth:name')}};
    return <EditConflictSheet conflict={conflict} fields={fields} />;
  }
  return (
    <FormSheet
      title={t('name.action')}
      mutation={update}
      onSubmit={submitForm}
      onClose={onClose}>
      <NameField
        control={form.control}
        name="name"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}

export function ChangePasswordSheet({onClose}) {
  const {t} = useTranslation('settings');
  const change = useChangePassword();
  const {control, handleSubmit, setFocus} = useForm({
    defaultValues: {current_password: '', new_password: ''},
  });
  const submitForm = handleSubmit(passwords =>
    change.mutate(passwords, {
      onSuccess: () => {
        onClose();
        showToast({message: t('password.done')});
      },
    }),
  );

  return (
    <FormSheet
      title={t('password.action')}
      mutation={change}
      onSubmit={submitForm}
      onClose={onClose}>
      <PasswordField
        control={control}
        name="current_password"
        label={t('password.current')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('new_password')}
      />
      <PasswordField
        isNew
        control={control}
        name="new_password"
        label={t('auth:newPassword.label')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}

export function DeleteAccountSheet({onClose}) {
  const {t} = useTranslation('settings');
  const deletion = useDeleteAccount({
    onDeleted: () => showToast({message: t('deletion.done')}),
  });
  const {control, handleSubmit} = useForm({defaultValues: {password: ''}});

  return (
    <FormSheet
      isDestructive
      title={t('deletion.action')}
      submitLabel={t('deletion.confirm')}
      mutation={deletion}
      errorNamespace="settings"
      onSubmit={handleSubmit(values => deletion.mutate(values))}
      onClose={onClose}>
      <Text>{t('deletion.warning')}</Text>
      <Banner tone="warning" message={t('deletion.billingWarning')} />
      <PasswordField
        control={control}
        name="password"
        label={t('deletion.passwordLabel')}
      />
    </FormSheet>
  );
}
