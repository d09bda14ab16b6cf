import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  ErrorState,
  ScreenScroll,
  Shimmer,
  Text,
} from '../../components';
import {openWebPage} from '../../navigation/openWebPage';
import {spacing} from '../../styles';

const LINE_WIDTHS = [
  '55%',
  '100%',
  '100%',
  '92%',
  '100%',
  '64%',
  '100%',
  '96%',
  '40%',
];

function AttachmentSkeleton({progress}) {
  const {t} = useTranslation('notice');
  return (
    <ScreenScroll>
      <Card style={styles.page}>
        {LINE_WIDTHS.map((width, index) => (
          <Shimmer key={index} width={width} />
        ))}
      </Card>
      <Text color="textSecondary" align="center">
        {progress
          ? t('viewer.progress', {percent: Math.round(progress * 100)})
          : t('viewer.loading')}
      </Text>
    </ScreenScroll>
  );
}

/** Offers the portal's own copy, which the browser can often still open. */
export function AttachmentError({portalUrl, ...errorStateProps}) {
  const {t} = useTranslation('notice');
  return (
    <ScreenScroll>
      <ErrorState {...errorStateProps}>
        {Boolean(portalUrl) && (
          <Button
            variant="text"
            icon="open-outline"
            label={t('source.open')}
            onPress={() => openWebPage(portalUrl)}
          />
        )}
      </ErrorState>
    </ScreenScroll>
  );
}

/** The state of an attachment query that has no data. */
export default function AttachmentStatus({query, portalUrl}) {
  return query.isError || query.isPaused ? (
    <AttachmentError
      error={query.error}
      portalUrl={portalUrl}
      onRetry={query.refetch}
    />
  ) : (
    <AttachmentSkeleton progress={query.progress} />
  );
}

const styles = StyleSheet.create({
  page: {gap: spacing.lg, paddingVertical: spacing.xxl},
});
