import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../components';
import PageField from './PageField';

export default function PageReferenceFields({control, attachments}) {
  const {t} = useTranslation('notice');
  const attachmentId = useWatch({control, name: 'attachmentId'});
  const options = [
    {value: null, label: t('form.noAttachment')},
    ...attachments.map(({id, title, type}) => ({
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
      {attachmentId !== null && (
        <PageField control={control} hint={t('form.pageHint')} />
      )}
    </>
  );
}
