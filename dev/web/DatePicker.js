import moment from 'moment';
import {useRef} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {Button, Surface, Text, useTheme} from 'react-native-paper';

const INPUT_STYLE = {font: '16px Inter_400Regular', padding: 12};

function formatInputDate(date) {
  return date ? moment(date).format('YYYY-MM-DD') : undefined;
}

/** @param {import('../../src/services/ServicesContext').DatePickerProps} props */
export function DatePicker({
  open,
  date,
  minimumDate,
  maximumDate,
  title,
  confirmText = 'Confirm',
  cancelText = 'Cancel',
  onConfirm,
  onCancel,
}) {
  const inputRef = useRef(null);
  const colorScheme = useTheme().dark ? 'dark' : 'light';

  function confirmDate() {
    if (inputRef.current.reportValidity()) {
      onConfirm(moment(inputRef.current.value).hour(12).toDate());
    }
  }

  return (
    <Modal visible={open} transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Surface style={styles.dialog}>
          <Text variant="titleMedium">{title}</Text>
          <input
            ref={inputRef}
            data-testid="date-picker-input"
            type="date"
            required
            defaultValue={formatInputDate(date)}
            min={formatInputDate(minimumDate)}
            max={formatInputDate(maximumDate)}
            style={{...INPUT_STYLE, colorScheme}}
          />
          <View style={styles.actions}>
            <Button onPress={onCancel}>{cancelText}</Button>
            <Button testID="date-picker-confirm" onPress={confirmDate}>
              {confirmText}
            </Button>
          </View>
        </Surface>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: 24,
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
  },
  dialog: {gap: 16, padding: 24, borderRadius: 16},
  actions: {flexDirection: 'row', justifyContent: 'flex-end'},
});
