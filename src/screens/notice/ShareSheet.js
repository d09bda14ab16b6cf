import {useNavigation} from '@react-navigation/native';
import {randomUUID} from 'expo-crypto';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Banner,
  Button,
  ErrorBanner,
  FieldFrame,
  ListSkeleton,
  OptionRow,
  QueryView,
  Sheet,
  TextField,
} from '../../components';
import {useActiveMembers} from '../../hooks/useMembers';
import {useCurrentUser, useRole} from '../../hooks/useSession';
import {useShareNotice} from '../../hooks/useShares';
import {showToast} from '../../stores/toastStore';
import {useUnsavedInput} from '../../stores/unsavedInputStore';

const MAX_MESSAGE_LENGTH = 500;

/** @returns {import('../../api/schema').ShareRequest} */
function createEmptyRequest() {
  return {request_id: randomUUID(), to_users: [], message: ''};
}

export function useShareForm() {
  const form = useForm({defaultValues: createEmptyRequest()});
  useUnsavedInput(form.formState.isDirty);
  return form;
}

export default function ShareSheet({noticeId, form, onShareOutside, onClose}) {
  const {t} = useTranslation('notice');
  const navigation = useNavigation();
  const {isOwner} = useRole();
  const user = useCurrentUser();
  const membersQuery = useActiveMembers();
  const shareMutation = useShareNotice(noticeId);
  const {field: recipients} = useController({
    control: form.control,
    name: 'to_users',
  });
  const otherMembers = membersQuery.items.filter(
    member => member.user_id !== user.id,
  );

  function toggleRecipient(userId) {
    recipients.onChange(
      recipients.value.includes(userId)
        ? recipients.value.filter(id => id !== userId)
        : [...recipients.value, userId],
    );
  }

  function openMembers() {
    onClose();
    navigation.navigate('Members');
  }

  function confirmShare() {
    showToast({message: t('share.sent', {count: recipients.value.length})});
    form.reset(createEmptyRequest());
    onClose();
  }

  const sendButton = (
    <Button
      isExpanded
      icon="paper-plane-outline"
      label={t('common:actions.send')}
      disabled={recipients.value.length === 0}
      isBusy={shareMutation.isPending}
      onPress={form.handleSubmit(request =>
        shareMutation.mutate(request, {onSuccess: confirmShare}),
      )}
    />
  );

  return (
    <Sheet
      isOpen
      title={t('share.title')}
      footer={otherMembers.length > 0 && sendButton}
      onClose={onClose}>
      <ErrorBanner error={shareMutation.error} namespace="notice" />
      <Button
        variant="outline"
        icon="share-outline"
        label={t('share.outside')}
        onPress={onShareOutside}
      />
      <QueryView
        query={membersQuery}
        skeleton={<ListSkeleton variant="row" count={2} />}
        isEmpty={() => otherMembers.length === 0}
        empty={
          <Banner
            icon="people-outline"
            message={t('share.noMembers')}
            actionLabel={isOwner && t('members:invite.title')}
            onAction={openMembers}
          />
        }>
        {() => (
          <>
            <FieldFrame label={t('share.members')}>
              <View>
                {otherMembers.map(({user_id: userId, name, role}) => (
                  <OptionRow
                    key={userId}
                    role="checkbox"
                    option={{
                      label: name,
                      description: t(`common:roles.${role}`),
                    }}
                    isChecked={recipients.value.includes(userId)}
                    onPress={() => toggleRecipient(userId)}
                  />
                ))}
              </View>
            </FieldFrame>
            <TextField
              multiline
              control={form.control}
              name="message"
              label={t('share.message')}
              placeholder={t('share.messagePlaceholder')}
              maxLength={MAX_MESSAGE_LENGTH}
            />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
