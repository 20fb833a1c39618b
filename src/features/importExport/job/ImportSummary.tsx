import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { ImportCard } from './ImportCard';
import { OverlapCounts } from './OverlapCounts';
import { SkippedRows } from './SkippedRows';
import { api, type ImportJob, useUndoImportMutation } from '../../../api';
import {
  Button,
  Headline,
  RiseIn,
  StackScreen,
  useConfirm,
  useErrorToast,
} from '../../../components';
import { syncRequested } from '../../../entries';
import { t } from '../../../i18n';
import { useAppDispatch } from '../../../store/hooks';

/** The tags of what an import or its undo can change, apart from entries. */
const IMPORT_WRITABLE_TAGS = [
  'dashboards',
  'facts',
  'goals',
  'imports',
  'reminders',
  'workoutPlans',
] as const;

export function ImportSummary({ job }: { job: ImportJob }) {
  const dispatch = useAppDispatch();
  const outcome = job.status === 'done' || job.status === 'undone' ? job.status : 'failed';

  useEffect(() => {
    dispatch(syncRequested());
    dispatch(api.util.invalidateTags([...IMPORT_WRITABLE_TAGS]));
  }, [dispatch]);

  return (
    <StackScreen footer={<SummaryActions job={job} />}>
      <Headline
        text={t(`importExport.summary.${outcome}.headline`)}
        accentText={t(`importExport.summary.${outcome}.accent`)}
        description={
          outcome === 'failed'
            ? job.failureMessage
            : t(`importExport.summary.${outcome}.description`)
        }
      />
      <RiseIn>
        <ImportCard job={outcome === 'done' ? job : { ...job, counts: [] }} />
      </RiseIn>
      {outcome === 'done' && <OverlapCounts job={job} />}
      {outcome !== 'undone' && <SkippedRows job={job} />}
    </StackScreen>
  );
}

function SummaryActions({ job }: { job: ImportJob }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const [undoImport, { isLoading }] = useUndoImportMutation();

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('importExport.summary.undoTitle'),
      message: t('importExport.summary.undoMessage'),
      confirmLabel: t('importExport.summary.undoConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await undoImport({ importId: job.id }).unwrap().catch(showError);
  }

  return (
    <>
      {job.status === 'done' ? (
        <Button
          label={t('importExport.summary.openLogbook')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Logbook' }, { pop: true })}
        />
      ) : (
        <Button
          label={t('importExport.preview.chooseAnother')}
          onPress={() => navigation.goBack()}
        />
      )}
      {job.status !== 'undone' && (
        <Button
          variant="secondary"
          label={t('importExport.summary.undo')}
          isLoading={isLoading}
          onPress={confirmUndo}
        />
      )}
    </>
  );
}
