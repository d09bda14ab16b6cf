import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../components';
import {useAttachmentContents} from '../../hooks/useAttachments';
import {getEntryDirectory, isViewable} from './fileTypes';
import PageField from './PageField';

/** Asks which file of an archive is cited. It is absent for any other attachment, and offline. */
function EntryField({control, source, isRequired}) {
  const {t} = useTranslation('notice');
  const entries = useAttachmentContents(source).data?.entries ?? [];
  const options = entries.filter(isViewable).map(entry => ({
    value: entry.entry_name,
    label: entry.file_name,
    description: getEntryDirectory(entry.entry_name),
  }));
  // The choice belongs to one attachment, so it is dropped with this component.
  useController({control, name: 'entryName', shouldUnregister: true});
  return (
    options.length > 0 && (
      <SelectField
        control={control}
        name="entryName"
        label={t('form.entry')}
        icon="folder-open-outline"
        options={options}
        isRequired={isRequired}
      />
    )
  );
}

export default function PageReferenceFields({control, notice}) {
  const {t} = useTranslation('notice');
  const [attachmentId, page] = useWatch({
    control,
    name: ['attachmentId', 'page'],
  });
  const attachment = notice.attachments.find(({id}) => id === attachmentId);
  const options = [
    {value: null, label: t('form.noAttachment')},
    ...notice.attachments.map(({id, title, type}) => ({
      value: id,
      label: title,
      description: type,
    })),
  ];
  return (
    <>
      <SelectField
        control={control}
        name="attachmentId"
        label={t('form.attachment')}
        icon="document-text-outline"
        options={options}
      />
      {attachment?.is_downloadable && (
        <EntryField
          key={attachmentId}
          control={control}
          source={{noticeId: notice.id, attachmentId}}
          isRequired={Boolean(page)}
        />
      )}
      {attachmentId !== null && (
        <PageField control={control} hint={t('form.pageHint')} />
      )}
    </>
  );
}
