import {useTranslation} from 'react-i18next';
import {ListCard, ListRow, Text} from '../../components';

/** Explains the assistant, with a title and a message from `section` for each of `topics`. */
export default function TopicList({section, topics}) {
  const {t} = useTranslation('chat');
  return (
    <ListCard>
      {topics.map(({key, icon, tone}) => (
        <ListRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`${section}.${key}.title`)}>
          <Text color="textSecondary">{t(`${section}.${key}.message`)}</Text>
        </ListRow>
      ))}
    </ListCard>
  );
}
