import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  Card,
  DiscardGuard,
  EditConflictSheet,
  ErrorBanner,
  FormScreen,
  Header,
  OfflineBanner,
  Text,
  TextField,
} from '../../components';
import {
  useCreateAnnotation,
  useCurrentAnnotation,
  useUpdateAnnotation,
} from '../../hooks/useAnnotations';
import {useEditForm} from '../../hooks/useEditForm';
import {useLeaveOnSuccess} from '../../hooks/useLeaveOnSuccess';
import {useNotice} from '../../hooks/useNotices';
import PageReferenceFields from './PageReferenceFields';

const MAX_BODY_LENGTH = 4000;

/** @returns {import('../../api/schema').AnnotationRequest} */
function buildRequest({body, attachmentId, entryName, page}, parent) {
  return {
    body: body.trim(),
    parent_id: parent?.id ?? null,
    attachment_id: attachmentId,
    entry_name: entryName ?? null,
    page: attachmentId && page ? Number(page) : null,
  };
}

/**
 * With `annotation`, edits it. Otherwise writes a new one, which replies to
 * `parent` or cites the page in `reference` when those are given. `noticeTitle` is
 * shown while the notice is not on the phone.
 */
export default function AnnotationFormScreen({route}) {
  const {noticeId, parent, reference} = route.params;
  const annotation = useCurrentAnnotation(noticeId, route.params.annotation);
  const {t} = useTranslation('notice');
  const {data: notice} = useNotice(noticeId);
  const noticeTitle = notice?.title ?? route.params.noticeTitle;
  const creation = useCreateAnnotation(noticeId, noticeTitle);
  const update = useUpdateAnnotation(annotation?.id);
  const mutation = annotation ? update : creation;
  const form = useForm({
    defaultValues: {
      body: annotation?.body ?? '',
      attachmentId: null,
      page: '',
      ...reference,
    },
  });
  const {control, formState} = form;
  const {submit, conflict} = useEditForm({
    form,
    mutation,
    record: annotation,
    toValues: ({body}) => ({body}),
    toRequest: values => buildRequest(values, parent),
  });
  const canChooseReference =
    !annotation && !reference && notice?.attachments.length > 0;
  const newTitle = t(parent ? 'form.replyTitle' : 'form.newTitle');

  useLeaveOnSuccess(mutation, t('form.saved'));

  return (
    <FormScreen
      header={
        <>
          <Header
            hasBack
            eyebrow={noticeTitle}
            title={annotation ? t('form.editTitle') : newTitle}
          />
          <OfflineBanner
            message={t(annotation ? 'form.offlineEdit' : 'form.offline')}
          />
        </>
      }
      footer={
        <Button
          isExpanded
          label={t('form.submit')}
          isBusy={mutation.isPending || mutation.isSuccess}
          onPress={form.handleSubmit(submit)}
        />
      }>
      <ErrorBanner error={mutation.error} namespace="notice" />
      {Boolean(parent?.body) && (
        <Card>
          <Text variant="label">
            {parent.authorName ?? t('notes.formerMember')}
          </Text>
          <Text color="textSecondary" numberOfLines={3}>
            {parent.body}
          </Text>
        </Card>
      )}
      {reference && (
        <Banner
          icon="document-text-outline"
          title={t('form.referencedPage', {page: reference.page})}
          message={reference.fileName}
        />
      )}
      <TextField
        isRequired
        multiline
        autoFocus
        control={control}
        name="body"
        label={t(parent ? 'form.reply' : 'form.body')}
        placeholder={parent ? undefined : t('form.placeholder')}
        hint={t('form.hint')}
        rules={{
          maxLength: {
            value: MAX_BODY_LENGTH,
            message: t('common:validation.maxLength', {count: MAX_BODY_LENGTH}),
          },
        }}
        inputStyle={styles.body}
      />
      {canChooseReference && (
        <PageReferenceFields control={control} notice={notice} />
      )}
      <EditConflictSheet
        conflict={conflict}
        fields={{body: {label: t('form.body')}}}
      />
      <DiscardGuard isEnabled={formState.isDirty && !mutation.isSuccess} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({body: {minHeight: 132}});
