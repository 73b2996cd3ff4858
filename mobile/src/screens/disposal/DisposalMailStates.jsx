import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, RowCard } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { StatusPill } from '../../components/StatusPill';
import { ShareReceiptButton } from '../../components/submission/ShareReceiptButton';
import { listBuyerNumbers } from '../../domain/disposal';
import { useDisposalMails } from '../../hooks/useDisposalMails';
import { useReceivers } from '../../hooks/useReceivers';
import { useTimeText } from '../../hooks/useTimeText';

const MAIL_APPEARANCES = {
  unsent: { tone: 'warning', icon: 'time-outline' },
  checking: { tone: 'neutral', icon: 'sync-outline' },
  unknown: { tone: 'neutral', icon: 'cloud-offline-outline' },
  queued: { tone: 'warning', icon: 'time-outline' },
  retrying: { tone: 'warning', icon: 'refresh-outline' },
  sent: { tone: 'success', icon: 'checkmark' },
  unregistered: { tone: 'warning', icon: 'alert-circle-outline' },
};

function BuyerCopy({ submission, buyerNumber, mail }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeText();
  const { getReceiverName, getReceiverNames } = useReceivers();
  const { tone, icon } = MAIL_APPEARANCES[mail.state];
  const lines = submission.content.lines.filter((line) => line.receiverId === buyerNumber);
  const receiverNames = submission.content.receiverNames ?? getReceiverNames(lines);
  return (
    <View>
      <ListRow
        icon="mail-outline"
        tone={tone}
        title={receiverNames[buyerNumber] ?? getReceiverName(buyerNumber)}
        subtitle={
          mail.sentAt ? formatDayAndTime(mail.sentAt) : t(`disposal.mail.${mail.state}.hint`)
        }
      >
        <StatusPill tone={tone} icon={icon} label={t(`disposal.mail.${mail.state}.label`)} />
      </ListRow>
      <ShareReceiptButton
        variant="link"
        label={t('disposal.shareCopy', { buyerNumber })}
        submission={{ ...submission, content: { lines, receiverNames } }}
      />
    </View>
  );
}

/** The state of each buyer's mail, and a PDF of only that buyer's lines to share. */
export function DisposalMailStates({ submission }) {
  const { t } = useTranslation();
  const getMail = useDisposalMails(submission);
  const buyerNumbers = listBuyerNumbers(submission.content.lines);
  if (buyerNumbers.length === 0 || submission.state === 'failed') return null;
  return (
    <>
      <SectionTitle>{t('disposal.copies')}</SectionTitle>
      <RowCard>
        {buyerNumbers.map((buyerNumber) => (
          <BuyerCopy
            key={buyerNumber}
            submission={submission}
            buyerNumber={buyerNumber}
            mail={getMail(buyerNumber)}
          />
        ))}
      </RowCard>
    </>
  );
}
