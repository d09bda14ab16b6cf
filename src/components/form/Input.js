import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useContext, useState} from 'react';
import {TextInput, View} from 'react-native';
import {useTheme} from '../../styles';
import Icon from '../Icon';
import {SheetContext} from '../SheetContext';
import Text from '../Text';
import FieldFrame from './FieldFrame';
import {useControlStyles} from './useControlStyles';

export default function Input({
  label,
  labelAction,
  error,
  hint,
  icon,
  prefix,
  trailing,
  editable = true,
  onFocus,
  onBlur,
  style,
  boxStyle,
  inputStyle,
  ...inputProps
}) {
  const styles = useControlStyles();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const NativeInput = useContext(SheetContext)
    ? BottomSheetTextInput
    : TextInput;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame
      label={label}
      labelAction={labelAction}
      error={error}
      hint={hint}
      style={style}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error && styles.invalid,
          !editable && styles.disabled,
          boxStyle,
        ]}>
        {icon && <Icon name={icon} />}
        {prefix && (
          <Text variant="input" color="textSecondary">
            {prefix}
          </Text>
        )}
        <NativeInput
          aria-label={label}
          editable={editable}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputStyle,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
