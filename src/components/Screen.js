import {View} from 'react-native';
import {createStyles} from '../styles';

export default function Screen({style, ...viewProps}) {
  const styles = useStyles();
  return <View style={[styles.screen, style]} {...viewProps} />;
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
