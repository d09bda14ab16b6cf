import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionSheet, Text} from '../../components';
import {useChooseLineDocument, useRemoveLine} from '../../hooks/useChecklist';
import {useRole} from '../../hooks/useSession';
import {openTenderPage} from '../../navigation/openTenderPage';
import {showErrorToast, showToast} from '../../stores/toastStore';
import {createStyles} from '../../styles';
import {getFileName} from '../summary/tenderFiles';
import DocumentChoiceSheet from './DocumentChoiceSheet';
import {buildFormParams, getLineName} from './lineStates';

/** The menu of `line`, which is open unless that is null. */
export default function LineActions({opportunityId, noticeId, line, onClose}) {
  const {t} = useTranslation('vault');
  const styles = useStyles();
  const navigation = useNavigation();
  const {canEdit} = useRole();
  const choice = useChooseLineDocument();
  const removal = useRemoveLine();
  const [choiceLine, setChoiceLine] = useState(null);
  const onError = error => showErrorToast(error, 'vault');

  function removeLine() {
    const message = t('checklist.removed', {name: getLineName(t, line)});
    removal.mutate(
      {opportunityId, lineId: line.id},
      {onSuccess: () => showToast({message}), onError},
    );
  }

  function listActions() {
    const pageActions = (line.source?.pages ?? []).map((reference, index) => ({
      value: `page-${index}`,
      icon: 'document-text-outline',
      label: t('checklist.openPage'),
      description: t('summary:source', {
        title: getFileName(reference),
        page: reference.page,
      }),
      run: () => openTenderPage(navigation, noticeId, reference),
    }));
    const editActions = [
      {
        value: 'chooseDocument',
        icon: 'link-outline',
        run: () => setChoiceLine(line),
      },
      {
        value: 'upload',
        icon: 'cloud-upload-outline',
        run: () => navigation.navigate('DocumentForm', buildFormParams(line)),
      },
      {value: 'remove', icon: 'trash-outline', tone: 'error', run: removeLine},
    ].map(action => ({...action, label: t(`checklist.${action.value}`)}));
    return canEdit ? [...pageActions, ...editActions] : pageActions;
  }

  if (choiceLine) {
    return (
      <DocumentChoiceSheet
        line={choiceLine}
        onSelect={documentId =>
          choice.mutate(
            {opportunityId, lineId: choiceLine.id, documentId},
            {onError},
          )
        }
        onClose={() => setChoiceLine(null)}
      />
    );
  }
  if (!line) {
    return null;
  }
  const actions = listActions();
  return (
    <OptionSheet
      isOpen
      title={getLineName(t, line)}
      options={actions}
      onSelect={value => actions.find(action => action.value === value).run()}
      onClose={onClose}>
      {line.source && (
        <Text selectable style={styles.passage}>
          {line.source.passage}
        </Text>
      )}
    </OptionSheet>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  passage: {
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
