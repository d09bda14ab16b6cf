import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  Banner,
  Chip,
  IconButton,
  IconText,
  Text,
} from '../../components';
import {retryMutation} from '../../offline/mutationQueue';
import {spacing} from '../../styles';
import {formatRelativeTime} from '../../utils/dates';
import {getErrorMessage} from '../../utils/errors';
import {joinParts} from '../../utils/text';
import {getEntryBaseName} from './fileTypes';

export default function AnnotationView({
  annotation,
  onOpenReference,
  onOpenMenu,
}) {
  const {t} = useTranslation('notice');
  const {page, refusal} = annotation;
  const authorName = annotation.author_name ?? t('notes.formerMember');
  const referenceLabel = joinParts(
    page && t('notes.page', {page}),
    getEntryBaseName(annotation.entry_name) ?? annotation.attachment_title,
  );

  if (annotation.is_deleted) {
    return (
      <IconText icon="trash-outline" variant="body">
        {t('notes.deleted')}
      </IconText>
    );
  }
  return (
    <View style={styles.annotation}>
      <View style={styles.authorRow}>
        <Avatar name={authorName} size={32} />
        <View style={styles.author}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {authorName}
          </Text>
          {annotation.isUnsent && !refusal ? (
            <IconText icon="time-outline" color="warning">
              {t('notes.pending')}
            </IconText>
          ) : (
            <Text variant="caption" color="textSecondary">
              {joinParts(
                formatRelativeTime(annotation.created_at),
                annotation.edited_at && t('notes.edited'),
              )}
            </Text>
          )}
        </View>
        {onOpenMenu && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('notes.menu')}
            onPress={onOpenMenu}
            style={styles.menuButton}
          />
        )}
      </View>
      <Text selectable>{annotation.body}</Text>
      {Boolean(referenceLabel) && (
        <Chip
          icon="document-text-outline"
          label={referenceLabel}
          onPress={onOpenReference}
          style={styles.reference}
        />
      )}
      {refusal && (
        <Banner
          tone="error"
          title={t('notes.refused')}
          message={getErrorMessage(refusal, 'notice')}
          actionLabel={t('common:actions.retry')}
          onAction={() => retryMutation(annotation.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  annotation: {gap: spacing.sm},
  authorRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  author: {flex: 1},
  menuButton: {marginVertical: -spacing.xs, marginRight: -spacing.sm},
  reference: {alignSelf: 'flex-start', marginVertical: -spacing.xs},
});
