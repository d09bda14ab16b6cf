import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge, ListRow} from '../../components';
import {useIsNarrowWindow} from '../../hooks/useWindowSize';
import {spacing} from '../../styles';
import {getStateLabel, STATE_STYLES} from './documentStates';

export function StateBadge({kind, state, style}) {
  const {t} = useTranslation('vault');
  return (
    <Badge
      tone={STATE_STYLES[state].tone}
      label={getStateLabel(t, state, kind)}
      style={style}
    />
  );
}

/** A row with the icon and the badge of `state`. */
export default function StateRow({kind, state, ...rowProps}) {
  const isStacked = useIsNarrowWindow();
  const {icon, tone} = STATE_STYLES[state];
  const badge = (
    <StateBadge
      kind={kind}
      state={state}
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
