import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {ActionBar, Button, IconButton, IconText} from '../../components';
import {useRole} from '../../hooks/useSession';
import BoardButton from '../board/BoardButton';
import AddNoteBar from './AddNoteBar';

const MIN_WIDTH_FOR_TWO_LABELS = 380;

export default function NoticeActionBar({noticeId, tab}) {
  const {t} = useTranslation('notice');
  const navigation = useNavigation();
  const {canEdit} = useRole();
  const {width, fontScale} = useWindowDimensions();

  if (!canEdit) {
    return (
      <ActionBar>
        <IconText icon="eye-outline">{t('common:readOnly')}</IconText>
      </ActionBar>
    );
  }
  if (tab === 'notes') {
    return <AddNoteBar noticeId={noticeId} />;
  }

  const askProps = {
    icon: 'chatbubble-ellipses-outline',
    label: t('ask'),
    onPress: () => navigation.navigate('Chat', {noticeId}),
  };
  return (
    <ActionBar>
      {width / fontScale < MIN_WIDTH_FOR_TWO_LABELS ? (
        <IconButton variant="tinted" {...askProps} />
      ) : (
        <Button variant="secondary" {...askProps} />
      )}
      <BoardButton noticeId={noticeId} />
    </ActionBar>
  );
}
