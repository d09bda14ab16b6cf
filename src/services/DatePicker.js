import NativeDatePicker from 'react-native-date-picker';

/** @param {import('./ServicesContext').DatePickerProps} props */
export function DatePicker(props) {
  // On Android, rendering a closed picker removes the open one's event listeners.
  return props.open ? <NativeDatePicker {...props} modal mode="date" /> : null;
}
