import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Button,
  ErrorBanner,
  ScreenScroll,
  Text,
} from '../../components';
import {useSaveChatConsent} from '../../hooks/useChat';
import TopicList from './TopicList';

const TOPICS = [
  {key: 'sent', icon: 'paper-plane-outline', tone: 'primary'},
  {key: 'neverSent', icon: 'lock-closed-outline', tone: 'success'},
  {key: 'mistakes', icon: 'alert-circle-outline', tone: 'warning'},
];

export default function ConsentPrompt() {
  const {t} = useTranslation('chat');
  const saveConsent = useSaveChatConsent();
  return (
    <>
      <ScreenScroll>
        <Text variant="title" role="heading">
          {t('consent.title')}
        </Text>
        <Text color="textSecondary">{t('consent.message')}</Text>
        <ErrorBanner error={saveConsent.error} />
        <TopicList section="consent" topics={TOPICS} />
      </ScreenScroll>
      <ActionBar>
        <Button
          isExpanded
          label={t('consent.accept')}
          isBusy={saveConsent.isPending}
          onPress={() => saveConsent.mutate(true)}
        />
      </ActionBar>
    </>
  );
}
