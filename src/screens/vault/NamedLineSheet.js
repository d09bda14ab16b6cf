import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSheet, TextField} from '../../components';
import {useAddNamedLine} from '../../hooks/useChecklist';

const MAX_NAME_LENGTH = 200;

export default function NamedLineSheet({opportunityId, onClose}) {
  const {t} = useTranslation('vault');
  const mutation = useAddNamedLine();
  const {control, handleSubmit} = useForm({defaultValues: {name: ''}});
  const submit = handleSubmit(({name}) =>
    mutation.mutate({opportunityId, name: name.trim()}, {onSuccess: onClose}),
  );
  return (
    <FormSheet
      title={t('checklist.addLine')}
      mutation={mutation}
      errorNamespace="vault"
      submitLabel={t('common:actions.add')}
      onSubmit={submit}
      onClose={onClose}>
      <TextField
        isRequired
        autoFocus
        control={control}
        name="name"
        label={t('checklist.lineName')}
        placeholder={t('checklist.linePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
