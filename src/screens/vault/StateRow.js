import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge, ListRow} from '../../components';
import {useIsNarrowWindow} from '../../hooks/useWindowSize';
import {spacing} from '../../styles';
import {getStateLabel, STATE_STYLES} from './documentStates';

/** A row with the icon and the badge of `state`. */
export default function StateRow({kind, state, ...rowProps}) {
  const {t} = useTranslation('vault');
  const isStacked = useIsNarrowWindow();
  const {icon, tone} = STATE_STYLES[state];
  const badge = (
    <Badge
      tone={tone}
      label={getStateLabel(t, state, kind)}
      style={isStacked && styles.stackedBadge}
    />
  );
  return (
    <ListRow
      icon={icon}
      tone={tone}
      trailing={isStacked ? null : badge}
      {...rowProps}>
      {isStacked && badge}
    </ListRow>
  );
}

const styles = StyleSheet.create({stackedBadge: {marginTop: spacing.xs}});
