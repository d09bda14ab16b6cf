import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconText, Text, TextLink} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {createStyles} from '../../styles';
import MovePlanButton from './MovePlanButton';

const COLLAPSED_NAME_COUNT = 4;

/** Names the organizations that the user's own subscription covers. */
export default function Coverage({subscription, isPaidByOther}) {
  const {t} = useTranslation('subscription');
  const styles = useStyles();
  const fullList = useDisclosure();
  const {covered_organizations: covered, organization_limit: limit} =
    subscription;
  const visibleOrganizations = fullList.isOpen
    ? covered
    : covered.slice(0, COLLAPSED_NAME_COUNT);
  if (covered.length === 0) {
    return null;
  }
  return (
    <>
      <View style={styles.list}>
        <Text variant="captionStrong" color="textSecondary">
          {limit > 1
            ? t('coverage.usage', {coveredCount: covered.length, limit})
            : t('coverage.single')}
        </Text>
        {visibleOrganizations.map(({id, legal_name: name}) => (
          <IconText
            key={id}
            icon="checkmark-circle"
            iconColor="success"
            color="text"
            variant="body"
            numberOfLines={2}>
            {name}
          </IconText>
        ))}
        {visibleOrganizations.length < covered.length && (
          <TextLink
            label={t('coverage.showAll', {coveredCount: covered.length})}
            onPress={fullList.open}
          />
        )}
      </View>
      {!subscription.covers_organization && !isPaidByOther && (
        <IconText icon="warning-outline" color="warning">
          {t('coverage.excluded', {count: limit})}
        </IconText>
      )}
      {!isPaidByOther && <MovePlanButton subscription={subscription} />}
    </>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  list: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
