import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, IconButton, Input, ListRow, Sheet} from '../../components';
import {useOrganization} from '../../hooks/useSession';
import {
  setShortlistMessage,
  toggleShortlistNotice,
  useShortlistStore,
} from '../../stores/shortlistStore';
import {spacing} from '../../styles';
import {getToday} from '../../utils/dates';

const MAX_MESSAGE_LENGTH = 500;

function MessageInput() {
  const {t} = useTranslation('shortlist');
  const organization = useOrganization();
  const message = useShortlistStore(state => state.message);
  return (
    <Input
      multiline
      value={message}
      label={t('message')}
      placeholder={t('messagePlaceholder')}
      hint={t('contents', {name: organization?.legal_name})}
      maxLength={MAX_MESSAGE_LENGTH}
      onChangeText={setShortlistMessage}
    />
  );
}

export default function ShortlistSheet({onClose}) {
  const {t} = useTranslation('shortlist');
  const navigation = useNavigation();
  const notices = useShortlistStore(state => state.notices);

  function removeNotice(notice) {
    toggleShortlistNotice(notice);
    if (notices.length === 1) {
      onClose();
    }
  }

  function openFile() {
    navigation.navigate('Shortlist', {
      noticeIds: notices.map(({id}) => id),
      message: useShortlistStore.getState().message,
      fileName: t('fileName', {date: getToday()}),
    });
  }

  return (
    <Sheet
      isOpen
      title={t('title')}
      footer={
        <Button
          isExpanded
          icon="document-text-outline"
          label={t('generate')}
          onPress={openFile}
        />
      }
      onClose={onClose}>
      <MessageInput />
      <View>
        {notices.map((notice, index) => (
          <ListRow
            key={notice.id}
            title={`${index + 1}. ${notice.title}`}
            subtitle={notice.agency}
            trailing={
              <IconButton
                icon="remove-circle-outline"
                label={t('remove', {title: notice.title})}
                onPress={() => removeNotice(notice)}
              />
            }
            style={styles.row}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0, paddingVertical: spacing.sm},
});
