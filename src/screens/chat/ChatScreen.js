import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  Header,
  KeyboardScreen,
  PremiumGate,
  QueryView,
  ScreenScroll,
} from '../../components';
import {useChatConsent} from '../../hooks/useChat';
import {useClientName, useRole} from '../../hooks/useSession';
import ChatMenu from './ChatMenu';
import ConsentPrompt from './ConsentPrompt';
import Conversation from './Conversation';

export default function ChatScreen({route}) {
  const {t} = useTranslation('chat');
  const clientName = useClientName();
  const {canEdit} = useRole();
  const consentQuery = useChatConsent();
  const {is_granted: hasConsent, is_built_in: isBuiltIn} =
    consentQuery.data ?? {};
  const canAsk = hasConsent || isBuiltIn;
  const noticeId = route.params?.noticeId;

  return (
    <KeyboardScreen>
      <Header
        hasBack
        title={t('title')}
        eyebrow={clientName}
        actions={canEdit && canAsk && <ChatMenu hasConsent={hasConsent} />}
      />
      {canEdit ? (
        <PremiumGate feature="chat">
          <QueryView query={consentQuery}>
            {() =>
              canAsk ? (
                <Conversation key={noticeId} initialNoticeId={noticeId} />
              ) : (
                <ConsentPrompt />
              )
            }
          </QueryView>
        </PremiumGate>
      ) : (
        <ScreenScroll>
          <EmptyState
            illustration="chat"
            title={t('viewer.title')}
            message={t('viewer.message')}
          />
        </ScreenScroll>
      )}
    </KeyboardScreen>
  );
}
