import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { CONTROL_HEIGHT } from '../../theme';

/** A question that opens to its answer. It follows `isOpenByDefault` until it is pressed. */
export function HelpTopic({ question, answer, isOpenByDefault }) {
  const [chosenIsOpen, setChosenIsOpen] = useState(null);
  const isOpen = chosenIsOpen ?? isOpenByDefault;
  return (
    <View>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setChosenIsOpen(!isOpen)}
        style={styles.questionRow}
      >
        <AppText variant="bodyStrong" style={styles.question}>
          {question}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isOpen && <AppText style={styles.answer}>{answer}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  questionRow: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  question: { flex: 1 },
  answer: { paddingBottom: 16 },
});
