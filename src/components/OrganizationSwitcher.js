import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDisclosure} from '../hooks/useDisclosure';
import {useOrganization} from '../hooks/useSession';
import {spacing} from '../styles';
import Icon from './Icon';
import OrganizationSheet from './OrganizationSheet';
import Text from './Text';
import Touchable from './Touchable';

/** The active organization's name, for a header's `eyebrow`. */
export default function OrganizationSwitcher() {
  const {t} = useTranslation();
  const name = useOrganization().legal_name;
  const sheet = useDisclosure();
  return (
    <>
      <Touchable
        aria-label={t('switcher.label', {name})}
        onPress={sheet.open}
        style={styles.target}>
        <Text
          variant="caption"
          color="onHeaderMuted"
          numberOfLines={1}
          style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" size={14} color="onHeaderMuted" />
      </Touchable>
      <OrganizationSheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}

const styles = StyleSheet.create({
  // A 44 pt touch target that takes the layout height of one caption line.
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 14,
    marginVertical: -14,
    zIndex: 1,
  },
  name: {flexShrink: 1},
});
