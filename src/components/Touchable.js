import {Pressable, StyleSheet} from 'react-native';

export default function Touchable({style, ...pressableProps}) {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.65}});
