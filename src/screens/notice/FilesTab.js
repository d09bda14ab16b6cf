import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Icon, ListCard, ListRow, ScreenScroll} from '../../components';
import {openWebPage} from '../../navigation/openWebPage';
import {formatDate} from '../../utils/dates';
import {joinParts} from '../../utils/text';
import {getFileIcon} from './fileTypes';
import MissingDetailsState from './MissingDetailsState';

export default function FilesTab({notice, onRefresh}) {
  const {t} = useTranslation('notice');
  const navigation = useNavigation();

  function openAttachment({id, url, is_downloadable: isDownloadable}) {
    if (isDownloadable) {
      navigation.navigate('AttachmentViewer', {
        noticeId: notice.id,
        attachmentId: id,
      });
    } else {
      openWebPage(url ?? notice.origin_url ?? notice.source_url);
    }
  }

  if (notice.attachments.length === 0) {
    return (
      <MissingDetailsState
        notice={notice}
        section="files"
        illustration="files"
        onRefresh={onRefresh}
      />
    );
  }
  return (
    <ScreenScroll onRefresh={onRefresh}>
      <ListCard>
        {notice.attachments.map(attachment => (
          <ListRow
            key={attachment.id}
            icon={getFileIcon(attachment.title)}
            title={attachment.title}
            subtitle={joinParts(
              attachment.type !== attachment.title && attachment.type,
              attachment.published_at && formatDate(attachment.published_at),
              !attachment.is_downloadable && t('files.opensInBrowser'),
            )}
            trailing={
              !attachment.is_downloadable && (
                <Icon name="open-outline" size={18} />
              )
            }
            onPress={() => openAttachment(attachment)}
          />
        ))}
      </ListCard>
    </ScreenScroll>
  );
}
