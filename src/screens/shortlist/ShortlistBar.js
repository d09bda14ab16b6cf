import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActionBar, Button, IconButton, Text} from '../../components';
import {useAndroidBackButton} from '../../hooks/useAndroidBackButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import {discardShortlist, useShortlistStore} from '../../stores/shortlistStore';
import {useUnsavedInput} from '../../stores/unsavedInputStore';
import ShortlistSheet from './ShortlistSheet';

function SelectionBar({count}) {
  const {t} = useTranslation('shortlist');
  const sheet = useDisclosure();
  useAndroidBackButton(discardShortlist);
  return (
    <ActionBar>
      <IconButton
        icon="close"
        variant="tinted"
        label={t('cancel')}
        onPress={discardShortlist}
      />
      {count === 0 ? (
        <Text color="textSecondary" aria-live="polite" style={styles.hint}>
          {t('hint')}
        </Text>
      ) : (
        <Button isExpanded label={t('review', {count})} onPress={sheet.open} />
      )}
      {sheet.isOpen && <ShortlistSheet onClose={sheet.close} />}
    </ActionBar>
  );
}

/** Goes at the bottom of each screen that has a `SelectableNotice`. */
export default function ShortlistBar() {
  const isFocused = useIsFocused();
  const isSelecting = useShortlistStore(state => state.isSelecting);
  const count = useShortlistStore(({notices}) => notices.length);
  useUnsavedInput(count > 0);
  return isSelecting && isFocused && <SelectionBar count={count} />;
}

const styles = StyleSheet.create({hint: {flex: 1}});
