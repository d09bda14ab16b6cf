import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useRole} from '../../hooks/useSession';
import {useServices} from '../../services/ServicesContext';
import {showErrorToast} from '../../stores/toastStore';
import {buildShareMessage} from './noticeText';
import ShareSheet, {useShareForm} from './ShareSheet';

export default function ShareButton({notice}) {
  const {t} = useTranslation();
  const {share} = useServices();
  const {canEdit} = useRole();
  const sheet = useDisclosure();
  // The form outlives the sheet, so that a swipe down loses no text.
  const form = useShareForm();

  function shareOutside() {
    sheet.close();
    share
      .shareText({title: notice.title, message: buildShareMessage(notice)})
      .catch(showErrorToast);
  }

  return (
    <>
      <IconButton
        variant="header"
        icon="share-social-outline"
        label={t('actions.share')}
        onPress={canEdit ? sheet.open : shareOutside}
      />
      {sheet.isOpen && (
        <ShareSheet
          noticeId={notice.id}
          form={form}
          onShareOutside={shareOutside}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
