import {ActivityIndicator} from 'react-native';
import {EmptyState} from '../../components';
import {useTheme} from '../../styles';

export default function ProgressState({title}) {
  const {colors} = useTheme();
  return (
    <EmptyState illustration="mail" title={title}>
      <ActivityIndicator color={colors.primary} />
    </EmptyState>
  );
}
