import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components';
import {useNoticeMatch} from '../../hooks/useMatches';
import {useRole} from '../../hooks/useSession';
import {DISMISS} from './matchActions';
import {useApplyMatchAction} from './useApplyMatchAction';

/** Dismisses the notice's match and leaves the screen. Renders only for a match in the Feed. */
export default function DismissButton({noticeId, ...buttonProps}) {
  const {t} = useTranslation('feed');
  const navigation = useNavigation();
  const {canEdit} = useRole();
  const {data: match} = useNoticeMatch(noticeId);
  const applyAction = useApplyMatchAction();

  function dismissMatch() {
    applyAction(match, DISMISS);
    navigation.goBack();
  }

  if (!canEdit || match?.state !== 'new') {
    return null;
  }
  return (
    <IconButton
      icon={DISMISS.icon}
      label={t('actions.dismiss')}
      onPress={dismissMatch}
      {...buttonProps}
    />
  );
}
