import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ImportCard } from './ImportCard';
import { ImportQuestions } from './ImportQuestions';
import { OverlapCounts } from './OverlapCounts';
import { SampleEntries } from './SampleEntries';
import { SkippedRows } from './SkippedRows';
import {
  type ImportJob,
  type ImportOptionsRequest,
  useCommitImportMutation,
  useUpdateImportMutation,
} from '../../../api';
import { Button, EmptyState, StackScreen, Text, useErrorToast } from '../../../components';
import { t } from '../../../i18n';

export function ImportPreview({ job }: { job: ImportJob }) {
  const navigation = useNavigation();
  const showError = useErrorToast();
  const [updateImport] = useUpdateImportMutation();
  const [answers, setAnswers] = useState<ImportOptionsRequest>({
    units: job.units,
    distanceUnit: job.distanceUnit,
    dateOrder: job.dateOrder ?? undefined,
  });
  const hasNewData = job.counts.length > 0;

  function changeAnswers(importOptionsRequest: ImportOptionsRequest): void {
    setAnswers(importOptionsRequest);
    updateImport({ importId: job.id, patchedImportOptionsRequest: importOptionsRequest })
      .unwrap()
      .catch(showError);
  }

  const footer = hasNewData ? (
    <CommitButton job={job} answers={answers} />
  ) : (
    <Button label={t('importExport.preview.chooseAnother')} onPress={() => navigation.goBack()} />
  );

  return (
    <StackScreen title={t('importExport.preview.title')} footer={footer}>
      {hasNewData ? (
        <ImportCard job={job} />
      ) : (
        <EmptyState
          icon="checkmark-done-outline"
          title={t('importExport.preview.nothingNew')}
          message={t('importExport.preview.nothingNewMessage', { fileName: job.fileName })}
        />
      )}
      <ImportQuestions questions={job.questions} answers={answers} onChange={changeAnswers} />
      <OverlapCounts job={job} />
      <SampleEntries job={job} />
      <SkippedRows job={job} />
    </StackScreen>
  );
}

function CommitButton({ job, answers }: { job: ImportJob; answers: ImportOptionsRequest }) {
  const showError = useErrorToast();
  const [commitImport, { isLoading }] = useCommitImportMutation();
  const needsDateOrder = job.questions.includes('dateOrder') && !answers.dateOrder;

  return (
    <>
      {needsDateOrder && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('importExport.questions.dateOrderRequired')}
        </Text>
      )}
      <Button
        label={t('importExport.preview.confirm')}
        isDisabled={needsDateOrder}
        isLoading={isLoading}
        onPress={() =>
          commitImport({ importId: job.id, importOptionsRequest: answers })
            .unwrap()
            .catch(showError)
        }
      />
    </>
  );
}
