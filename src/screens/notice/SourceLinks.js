import {useTranslation} from 'react-i18next';
import {ListCard, ListRow} from '../../components';
import {openWebPage} from '../../navigation/openWebPage';
import {joinParts} from '../../utils/text';

function getHostName(url) {
  return url.split('/')[2]?.replace(/^www\./, '');
}

export default function SourceLinks({notice}) {
  const {t} = useTranslation('notice');
  const links = [
    {url: notice.source_url, title: t('source.publication')},
    {
      url: notice.origin_url !== notice.source_url && notice.origin_url,
      title: t('source.origin'),
    },
  ].filter(({url}) => url);

  if (links.length === 0 && notice.duplicates.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {links.map(({url, title}) => (
        <ListRow
          key={url}
          role="link"
          icon="open-outline"
          title={title}
          subtitle={getHostName(url)}
          onPress={() => openWebPage(url)}
        />
      ))}
      {notice.duplicates.map(({id, portal, status, source_url: url}) => (
        <ListRow
          key={id}
          icon="copy-outline"
          title={t('source.duplicate')}
          subtitle={joinParts(portal, t(`common:noticeStatus.${status}`))}
          role={url ? 'link' : undefined}
          onPress={url ? () => openWebPage(url) : undefined}
        />
      ))}
    </ListCard>
  );
}
