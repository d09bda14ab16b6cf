import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActionBar, Button} from '../../components';

export default function AddNoteBar({noticeId, noticeTitle}) {
  const {t} = useTranslation('notice');
  const navigation = useNavigation();
  return (
    <ActionBar>
      <Button
        isExpanded
        icon="create-outline"
        label={t('notes.add')}
        onPress={() =>
          navigation.navigate('AnnotationForm', {noticeId, noticeTitle})
        }
      />
    </ActionBar>
  );
}
