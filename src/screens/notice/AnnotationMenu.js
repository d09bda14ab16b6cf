import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ConfirmDialog, OptionRow, Sheet} from '../../components';
import {useDeleteAnnotation} from '../../hooks/useAnnotations';

/** The open menu of the user's own annotation. */
export default function AnnotationMenu({annotation, onEdit, onClose}) {
  const {t} = useTranslation('notice');
  const deletion = useDeleteAnnotation();
  const [isConfirming, setIsConfirming] = useState(false);

  function editAnnotation() {
    onClose();
    onEdit();
  }

  if (isConfirming) {
    return (
      <ConfirmDialog
        isOpen
        isDestructive
        title={t('notes.deletion.title')}
        message={t(
          annotation.replies?.length > 0
            ? 'notes.deletion.keepsReplies'
            : 'notes.deletion.message',
        )}
        confirmLabel={t('common:actions.delete')}
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(annotation, {onSuccess: onClose})}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet isOpen title={t('notes.menu')} onClose={onClose}>
      <View>
        {!annotation.isUnsent && (
          <OptionRow
            role="button"
            option={{icon: 'create-outline', label: t('common:actions.edit')}}
            onPress={editAnnotation}
          />
        )}
        <OptionRow
          role="button"
          option={{
            icon: 'trash-outline',
            tone: 'error',
            label: t('common:actions.delete'),
          }}
          onPress={() => setIsConfirming(true)}
        />
      </View>
    </Sheet>
  );
}
