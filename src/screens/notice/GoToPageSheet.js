import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Sheet} from '../../components';
import PageField from './PageField';

export default function GoToPageSheet({pageCount, onSelect, onClose}) {
  const {t} = useTranslation('notice');
  const {control, handleSubmit} = useForm({defaultValues: {page: ''}});
  const rangeMessage = t('viewer.pageRange', {pageCount});
  const selectPage = handleSubmit(({page}) => {
    onClose();
    onSelect(Number(page));
  });

  return (
    <Sheet
      isOpen
      title={t('viewer.goToPage')}
      footer={<Button isExpanded label={t('viewer.go')} onPress={selectPage} />}
      onClose={onClose}>
      <PageField
        isRequired
        autoFocus
        control={control}
        hint={rangeMessage}
        rules={{max: {value: pageCount, message: rangeMessage}}}
        returnKeyType="go"
        onSubmitEditing={selectPage}
      />
    </Sheet>
  );
}
