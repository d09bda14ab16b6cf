import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsNarrowWindow} from '../hooks/useWindowSize';
import {createStyles} from '../styles';
import Text from './Text';

export function Figure({label, value, caption, style}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  return (
    <View accessible style={[styles.figure, style]}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text
        variant="figure"
        color={value ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={1.4}
        style={(isNarrow || !value) && styles.smallValue}>
        {value ?? t('notInformed')}
      </Text>
      {Boolean(caption) && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </View>
  );
}

/** Lays out `Figure`s in a card without padding. */
export default function FigureGrid({children}) {
  return <View style={useStyles().grid}>{children}</View>;
}

// The card clips the outer borders, which leaves one divider whether the figures wrap or not.
const useStyles = createStyles(({colors, spacing}) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -1,
    marginLeft: -1,
  },
  figure: {
    flexGrow: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
  smallValue: {fontSize: 20},
}));
