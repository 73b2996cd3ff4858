import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { useOfficerSubmission } from '../../../hooks/useInbox';
import { createThemedStyles, useTheme } from '../../../theme';
import { ReviewActions } from './ReviewActions';
import { SubmissionReview } from './SubmissionReview';

/** `openSubmission` shows a submission beside the list on a tablet, and on its own screen otherwise. */
export function useReviewPane() {
  const { isTablet } = useTheme();
  const navigation = useNavigation();
  const [submissionId, setSubmissionId] = useState(null);
  if (isTablet) return { submissionId, openSubmission: setSubmissionId };
  return {
    submissionId: null,
    openSubmission: (id) => navigation.navigate('OfficerSubmission', { submissionId: id }),
  };
}

function ReviewPane({ submissionId, openSubmission }) {
  const styles = useStyles();
  const query = useOfficerSubmission(submissionId);
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <QueryBoundary query={query}>
          {(submission) => (
            <SubmissionReview submission={submission} onOpenSubmission={openSubmission} />
          )}
        </QueryBoundary>
      </ScrollView>
      {query.data && (
        <View style={styles.actions}>
          <ReviewActions submission={query.data} />
        </View>
      )}
    </>
  );
}

/** `children` is the list, and `pane` comes from `useReviewPane`. */
export function ReviewSplitView({ pane, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.list}>{children}</View>
      {isTablet && (
        <View style={styles.pane}>
          {pane.submissionId ? (
            <ReviewPane key={pane.submissionId} {...pane} />
          ) : (
            <View style={[styles.content, styles.placeholder]}>
              <EmptyState
                icon="document-text-outline"
                title={t('inbox.pane.title')}
                hint={t('inbox.pane.hint')}
              />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, flexDirection: 'row' },
  list: { flex: 5 },
  pane: { flex: 6, borderLeftWidth: 1, borderLeftColor: colors.divider },
  content: { gap: 12, padding: 16 },
  placeholder: { flex: 1, justifyContent: 'center' },
  actions: {
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
