import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconText, TextLink} from '../../components';
import {canRoleEdit} from '../../hooks/useSession';
import {createStyles} from '../../styles';
import {DISMISS, PURSUE} from '../feed/matchActions';
import MatchCard from '../feed/MatchCard';
import SwipeableMatchCard from '../feed/SwipeableMatchCard';

const BUTTONS = [
  {action: DISMISS, color: 'textSecondary'},
  {action: PURSUE, color: 'primary'},
];

/** A match under its client's name. The user's role in that client decides the actions. */
export default function ClientMatchCard({
  match,
  client,
  areButtonsDisabled,
  onOpen,
  onAction,
}) {
  const {t} = useTranslation('overview');
  const styles = useStyles();
  const header = (
    <IconText
      icon="business-outline"
      iconColor="primary"
      color="text"
      variant="label"
      numberOfLines={1}
      style={styles.header}>
      {client.legal_name}
    </IconText>
  );
  const cardProps = {match, header, onOpen};

  if (!canRoleEdit(client.role)) {
    const footer = (
      <IconText icon="eye-outline" style={[styles.footer, styles.readOnly]}>
        {t('readOnly')}
      </IconText>
    );
    return <MatchCard {...cardProps} footer={footer} />;
  }
  const footer = (
    <View style={styles.footer}>
      {BUTTONS.map(({action, color}) => (
        <TextLink
          key={action.name}
          icon={action.icon}
          color={color}
          label={t(`actions.${action.name}.label`)}
          aria-label={t(`actions.${action.name}.description`, {
            title: match.notice.title,
            name: client.legal_name,
          })}
          disabled={areButtonsDisabled}
          onPress={() => onAction(match, action)}
          style={styles.button}
        />
      ))}
    </View>
  );
  return (
    <SwipeableMatchCard {...cardProps} footer={footer} onAction={onAction} />
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  header: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  footer: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  readOnly: {paddingVertical: 10, paddingHorizontal: spacing.lg},
  button: {flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xs},
}));
