import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmailField, FieldFrame, FormSheet, OptionRow} from '../../components';
import {useInviteMember} from '../../hooks/useMembers';
import {showDeliveryToast} from './invitationState';
import {useRoleOptions} from './useRoleOptions';

export default function InviteSheet({onClose}) {
  const {t} = useTranslation('members');
  const roleOptions = useRoleOptions();
  const invite = useInviteMember();
  const {control, handleSubmit} = useForm({
    defaultValues: {email: '', role: 'analyst'},
  });
  const {field: roleField} = useController({control, name: 'role'});
  const submitForm = handleSubmit(({email, role}) =>
    invite.mutate(
      {email: email.trim(), role},
      {
        onSuccess: member => {
          onClose();
          showDeliveryToast(member);
        },
      },
    ),
  );

  return (
    <FormSheet
      title={t('invite.title')}
      submitLabel={t('invite.submit')}
      mutation={invite}
      errorNamespace="members"
      onSubmit={submitForm}
      onClose={onClose}>
      <EmailField
        control={control}
        name="email"
        placeholder={t('invite.placeholder')}
        autoComplete="off"
        returnKeyType="done"
      />
      <FieldFrame label={t('role')}>
        <View role="radiogroup">
          {roleOptions.map(option => (
            <OptionRow
              key={option.value}
              option={option}
              role="radio"
              isChecked={option.value === roleField.value}
              onPress={() => roleField.onChange(option.value)}
            />
          ))}
        </View>
      </FieldFrame>
    </FormSheet>
  );
}
