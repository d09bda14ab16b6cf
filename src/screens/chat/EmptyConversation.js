import {useTranslation} from 'react-i18next';
import {EmptyState, ScreenScroll, Text} from '../../components';
import {useChatConsent} from '../../hooks/useChat';
import TopicList from './TopicList';

const BUILT_IN_TOPICS = [
  {key: 'quotes', icon: 'document-text-outline', tone: 'primary'},
  {key: 'nothingSent', icon: 'lock-closed-outline', tone: 'success'},
];

export default function EmptyConversation({hasReference}) {
  const {t} = useTranslation('chat');
  const isBuiltIn = useChatConsent().data?.is_built_in;
  const message = t(hasReference ? 'empty.referenceMessage' : 'empty.message');

  return (
    <ScreenScroll>
      {isBuiltIn ? (
        <>
          <Text variant="title" role="heading">
            {t('empty.title')}
          </Text>
          <Text color="textSecondary">{message}</Text>
          <TopicList section="builtIn" topics={BUILT_IN_TOPICS} />
        </>
      ) : (
        <EmptyState
          illustration="chat"
          title={t('empty.title')}
          message={message}
        />
      )}
    </ScreenScroll>
  );
}
