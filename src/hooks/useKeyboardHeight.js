import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

/** Returns 0 while the keyboard is hidden. */
export function useKeyboardHeight() {
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({endCoordinates}) =>
        setHeight(endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);

  return height;
}
