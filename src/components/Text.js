import {Text as NativeText} from 'react-native';
import {useTheme} from '../styles';

const MAX_FONT_SCALE = 2;

export default function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) {
  const {colors, typography} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
