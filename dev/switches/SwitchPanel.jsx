import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { SWITCHES } from './switchStore';

// The panel is outside the app's theme, and should not look like part of the app.
const COLORS = { panel: '#22252A', choice: '#3A3F47', selected: '#FFD166', text: '#FFFFFF' };

function SwitchRow({ label, choices, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <Text style={styles.text}>{label}</Text>
      <View style={styles.choices}>
        {Object.entries(choices).map(([choice, choiceLabel]) => (
          <Pressable
            key={choice}
            role="radio"
            aria-checked={choice === value}
            onPress={() => onChange(choice)}
            style={[styles.choice, choice === value && styles.selected]}
          >
            <Text style={[styles.text, choice === value && styles.selectedText]}>
              {choiceLabel}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

/** A tab on the screen's edge that opens the switches. It is yellow while one is set. */
export function SwitchPanel({ switchStore }) {
  const [isOpen, setIsOpen] = useState(false);
  const values = useStore(switchStore);
  const isAnySwitchSet = !shallow(values, switchStore.getInitialState());

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label="Dev switches"
        aria-expanded={isOpen}
        hitSlop={12}
        onPress={() => setIsOpen(!isOpen)}
        style={[styles.tab, isAnySwitchSet && styles.selected]}
      >
        <Text style={[styles.text, isAnySwitchSet && styles.selectedText]}>
          {isOpen ? '›' : '‹'}
        </Text>
      </Pressable>
      {isOpen && (
        <View style={styles.panel}>
          {Object.entries(SWITCHES).map(([name, definition]) => (
            <SwitchRow
              key={name}
              {...definition}
              value={values[name]}
              onChange={(value) => switchStore.setState({ [name]: value })}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: '20%',
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  tab: {
    width: 16,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: COLORS.panel,
  },
  panel: { gap: 10, padding: 12, borderBottomLeftRadius: 8, backgroundColor: COLORS.panel },
  choices: { flexDirection: 'row', gap: 6, marginTop: 4 },
  choice: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 6,
    backgroundColor: COLORS.choice,
  },
  selected: { backgroundColor: COLORS.selected },
  text: { color: COLORS.text },
  selectedText: { color: COLORS.panel },
});
