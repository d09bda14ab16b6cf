import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  ConfirmDialog,
  EmptyState,
  ErrorBanner,
  Header,
  ListCard,
  ListRow,
  ListSkeleton,
  OfflineBanner,
  QueryView,
  Screen,
  ScreenScroll,
  SectionTitle,
} from '../../components';
import {
  useCalendarSubscription,
  useCreateCalendarAddress,
  useRevokeCalendarAddress,
} from '../../hooks/useAgenda';
import {formatRelativeTime} from '../../utils/dates';
import CalendarAddressCard from './CalendarAddressCard';

const CALENDAR_ICONS = {
  google: 'logo-google',
  outlook: 'logo-microsoft',
  apple: 'logo-apple',
};

function Instructions() {
  const {t} = useTranslation('agenda');
  return (
    <>
      <SectionTitle title={t('calendar.instructions')} />
      <ListCard>
        {Object.entries(CALENDAR_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`calendar.apps.${name}.name`)}
            subtitle={t(`calendar.apps.${name}.steps`)}
          />
        ))}
      </ListCard>
      <Banner icon="time-outline" message={t('calendar.delay')} />
    </>
  );
}

function SubscriptionCard({lastReadAt, onChooseAction}) {
  const {t} = useTranslation('agenda');
  return (
    <ListCard>
      <ListRow
        icon="link-outline"
        tone="success"
        title={t('calendar.active')}
        subtitle={
          lastReadAt
            ? t('calendar.lastRead', {time: formatRelativeTime(lastReadAt)})
            : t('calendar.neverRead')
        }
      />
      <ListRow
        icon="refresh-outline"
        title={t('calendar.replace.action')}
        onPress={() => onChooseAction('replace')}
      />
      <ListRow
        icon="close-circle-outline"
        tone="error"
        title={t('calendar.revoke.action')}
        titleColor="error"
        onPress={() => onChooseAction('revoke')}
      />
    </ListCard>
  );
}

function Subscription({subscription, onRefresh}) {
  const {t} = useTranslation('agenda');
  const createAddress = useCreateCalendarAddress();
  const revokeAddress = useRevokeCalendarAddress();
  const [action, setAction] = useState(null);
  const actionMutation = action === 'revoke' ? revokeAddress : createAddress;
  const url = createAddress.data?.url;

  function confirmAction() {
    actionMutation.mutate(undefined, {
      onSuccess() {
        if (action === 'revoke') {
          createAddress.reset();
        }
        setAction(null);
      },
    });
  }

  return (
    <ScreenScroll onRefresh={onRefresh}>
      {url && <CalendarAddressCard url={url} />}
      {url && <Instructions />}
      {url || subscription.is_active ? (
        <SubscriptionCard
          lastReadAt={subscription.last_read_at}
          onChooseAction={setAction}
        />
      ) : (
        <EmptyState
          illustration="calendar"
          title={t('calendar.intro.title')}
          message={t('calendar.intro.message')}>
          <ErrorBanner error={createAddress.error} />
          <Button
            icon="link-outline"
            label={t('calendar.create')}
            isBusy={createAddress.isPending}
            onPress={() => createAddress.mutate()}
          />
        </EmptyState>
      )}
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        message={t('calendar.privacy')}
      />
      {action && (
        <ConfirmDialog
          isOpen
          isDestructive
          title={t(`calendar.${action}.title`)}
          message={t(`calendar.${action}.message`)}
          confirmLabel={t(`calendar.${action}.confirm`)}
          isBusy={actionMutation.isPending}
          error={actionMutation.error}
          onConfirm={confirmAction}
          onCancel={() => setAction(null)}
        />
      )}
    </ScreenScroll>
  );
}

export default function CalendarSubscriptionScreen() {
  const {t} = useTranslation('agenda');
  const query = useCalendarSubscription();
  return (
    <Screen>
      <Header hasBack eyebrow={t('title')} title={t('calendar.title')} />
      <OfflineBanner query={query} />
      <QueryView
        query={query}
        skeleton={<ListSkeleton variant="row" count={3} />}>
        {subscription => (
          <Subscription subscription={subscription} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  );
}
