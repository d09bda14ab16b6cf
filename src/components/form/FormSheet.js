import {useTranslation} from 'react-i18next';
import {useUnsavedInput} from '../../stores/unsavedInputStore';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import Sheet from '../Sheet';

/** An open sheet with fields, a submit button and the error of `mutation`. */
export default function FormSheet({
  mutation,
  errorNamespace,
  submitLabel,
  isDestructive,
  canSubmit = true,
  onSubmit,
  children,
  ...sheetProps
}) {
  const {t} = useTranslation();
  useUnsavedInput(true);
  return (
    <Sheet
      isOpen
      isDismissible={false}
      footer={
        <Button
          isExpanded
          variant={isDestructive ? 'danger' : 'primary'}
          label={submitLabel ?? t('actions.save')}
          disabled={!canSubmit}
          isBusy={mutation.isPending}
          onPress={onSubmit}
        />
      }
      {...sheetProps}>
      <ErrorBanner error={mutation.error} namespace={errorNamespace} />
      {children}
    </Sheet>
  );
}
