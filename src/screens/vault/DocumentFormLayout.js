import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  DiscardGuard,
  ErrorBanner,
  FormScreen,
  Header,
  PremiumBanner,
  Text,
} from '../../components';
import {useLeaveOnSuccess} from '../../hooks/useLeaveOnSuccess';
import {useClientName} from '../../hooks/useSession';
import {spacing} from '../../styles';
import {getErrorCode} from '../../utils/errors';
import ProgressBar from './ProgressBar';

/** The frame of a document form. It closes the screen when `mutation` succeeds. */
export default function DocumentFormLayout({
  title,
  form,
  mutation,
  successMessage,
  onSubmit,
  children,
}) {
  const {t} = useTranslation('vault');
  const clientName = useClientName();
  const {isDirty, errors} = useFormState({control: form.control});
  const {error, isPending, isSuccess, progress} = mutation;
  const isUploading = progress !== undefined;

  useLeaveOnSuccess(mutation, successMessage);

  const footer = (
    <View style={styles.footer}>
      {getErrorCode(error) === 'document_limit_reached' ? (
        <PremiumBanner feature="vault" />
      ) : (
        <ErrorBanner error={error} namespace="vault" />
      )}
      {Object.keys(errors).length > 0 && (
        <Text variant="caption" color="error" align="center">
          {t('form.invalid')}
        </Text>
      )}
      {isUploading && (
        <ProgressBar label={t('file.label')} fraction={progress} />
      )}
      <Button
        label={
          isUploading
            ? t('uploads.progress', {percentage: Math.round(progress * 100)})
            : t('form.submit')
        }
        isBusy={isPending || isSuccess}
        onPress={form.handleSubmit(onSubmit)}
      />
    </View>
  );

  return (
    <FormScreen
      header={<Header title={title} eyebrow={clientName} hasBack />}
      footer={footer}>
      {children}
      <DiscardGuard isEnabled={isDirty && !isPending && !isSuccess} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({footer: {flex: 1, gap: spacing.sm}});
