import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { KeyValueRow } from '../../components/KeyValueRow';
import { Sheet } from '../../components/Sheet';
import { useSubmissionDescriber } from '../../components/submission/useSubmissionDescriber';
import { isReceived } from '../../domain/submissions';
import { useTimeText } from '../../hooks/useTimeText';
import { getResendRoute } from '../outbox/SubmissionActions';

/** A logged day and what can be done with it. `onRevise` is undefined for a read-only log. */
export function LogDaySheet({ submission, onRevise, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useTimeText();
  const { sections } = useSubmissionDescriber()(submission);
  const hasFailed = submission.state === 'failed';
  const openResendForm = () => navigation.navigate(...getResendRoute(submission));
  const openDetail = () => navigation.navigate('SubmissionDetail', { submissionId: submission.id });
  const buildClosingHandler = (action) => () => {
    onClose();
    action();
  };

  return (
    <Sheet title={formatDay(submission.content.date)} onClose={onClose}>
      {hasFailed && <Banner tone="danger" title={t('form.refused')} text={submission.error} />}
      <View style={styles.details}>
        {sections.flat().map(([label, value], index) => (
          <KeyValueRow key={index} label={label} value={value} />
        ))}
      </View>
      {hasFailed && (
        <Button label={t('outbox.fix')} onPress={buildClosingHandler(openResendForm)} />
      )}
      {!hasFailed && onRevise && (
        <Button label={t('effort.revise')} onPress={buildClosingHandler(onRevise)} />
      )}
      <Button
        variant="outline"
        label={t(isReceived(submission) ? 'effort.viewReceipt' : 'effort.viewDelivery')}
        onPress={buildClosingHandler(openDetail)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ details: { gap: 12, marginBottom: 8 } });
