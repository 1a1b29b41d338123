import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, TextInput, View } from 'react-native';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** A native picker cannot return an impossible value, so this one refuses them too. */
function isValidValue(mode, value) {
  if (mode === 'time') {
    return /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
  }
  return new Date(`${value}T00:00:00Z`).toJSON()?.slice(0, 10) === value;
}

/** The `DateTimePicker` service: a text input labelled by `title`, with Cancel and Done. */
export function FakeDateTimePicker({ mode, value, title, onConfirm, onCancel }) {
  const [text, setText] = useState(value);
  const isValid = isValidValue(mode, text);

  return (
    <Modal transparent visible onRequestClose={onCancel} aria-label={`${title} picker`}>
      <View style={styles.backdrop}>
        <View style={styles.dialog} testID="date-time-picker">
          <Text style={styles.title}>{title}</Text>
          <TextInput
            aria-label={title}
            autoFocus
            onChangeText={setText}
            onSubmitEditing={() => isValid && onConfirm(text)}
            placeholder={FORMATS[mode]}
            style={styles.input}
            testID="date-time-picker-input"
            value={text}
          />
          <View style={styles.actions}>
            <Pressable role="button" onPress={onCancel} style={styles.button}>
              <Text style={styles.buttonLabel}>Cancel</Text>
            </Pressable>
            <Pressable
              role="button"
              disabled={!isValid}
              onPress={() => onConfirm(text)}
              style={[styles.button, !isValid && styles.disabledButton]}
            >
              <Text style={styles.buttonLabel}>Done</Text>
            </Pressable>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 32, backgroundColor: '#00000080' },
  dialog: { gap: 12, padding: 20, borderRadius: 24, backgroundColor: '#FFFFFF' },
  title: { fontSize: 16, fontWeight: '700', color: '#111318' },
  input: {
    padding: 12,
    borderRadius: 14,
    fontSize: 24,
    textAlign: 'center',
    color: '#111318',
    backgroundColor: '#F3F4F6',
  },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  button: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 16 },
  disabledButton: { opacity: 0.4 },
  buttonLabel: { fontSize: 16, fontWeight: '700', color: '#2450E0' },
});
