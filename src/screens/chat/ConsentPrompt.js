import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Button,
  ErrorBanner,
  ListCard,
  ListRow,
  ScreenScroll,
  Text,
} from '../../components';
import {useSaveChatConsent} from '../../hooks/useChat';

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
        <ListCard>
          {TOPICS.map(({key, icon, tone}) => (
            <ListRow
              key={key}
              icon={icon}
              tone={tone}
              title={t(`consent.${key}.title`)}>
              <Text color="textSecondary">{t(`consent.${key}.message`)}</Text>
            </ListRow>
          ))}
        </ListCard>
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
