import { useState } from 'react';

import { buildBlankEntry } from './buildBlankEntry';
import type { EditorProps } from './editorProps';
import { HabitEditor } from './habit/HabitEditor';
import { MealEditor } from './meal/MealEditor';
import { CustomMetricEditor } from './measurement/CustomMetricEditor';
import { SleepEditor } from './measurement/SleepEditor';
import { WeightEditor } from './measurement/WeightEditor';
import { WorkoutEditor } from './workout/WorkoutEditor';
import { useUnits } from '../../../api';
import { EmptyState, ListSkeleton, StackScreen } from '../../../components';
import { type EntryKind, selectEntryById, selectIsEntryCacheLoaded } from '../../../entries';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';

function KindEditor({ entry, ...props }: EditorProps) {
  switch (entry.kind) {
    case 'workout':
      return <WorkoutEditor entry={entry} {...props} />;
    case 'meal':
      return <MealEditor entry={entry} {...props} />;
    case 'weight':
      return <WeightEditor entry={entry} {...props} />;
    case 'sleep':
      return <SleepEditor entry={entry} {...props} />;
    case 'habit':
      return <HabitEditor entry={entry} {...props} />;
    case 'custom':
      return <CustomMetricEditor entry={entry} {...props} />;
  }
}

function NewEntryEditor({ kind }: { kind: EntryKind }) {
  const units = useUnits();
  const [entry] = useState(() => buildBlankEntry(kind, units));
  return <KindEditor entry={entry} mode="new" />;
}

function ExistingEntryEditor({ entryId }: { entryId: string }) {
  const currentEntry = useAppSelector((state) => selectEntryById(state, entryId));
  const isCacheLoaded = useAppSelector(selectIsEntryCacheLoaded);
  // The first version found is kept, so that a sync never discards what the user has typed.
  const [entry, setEntry] = useState(currentEntry);
  if (!entry && currentEntry) setEntry(currentEntry);
  if (entry) return <KindEditor entry={entry} mode="existing" />;

  return (
    <StackScreen>
      {isCacheLoaded ? (
        <EmptyState
          icon="document-outline"
          title={t('logbook.editor.notFoundTitle')}
          message={t('logbook.editor.notFoundMessage')}
        />
      ) : (
        <ListSkeleton />
      )}
    </StackScreen>
  );
}

export function EntryEditorScreen({ route: { params } }: ScreenProps<'EntryEditor'>) {
  if ('entryId' in params)
    return <ExistingEntryEditor key={params.entryId} entryId={params.entryId} />;
  if ('kind' in params) return <NewEntryEditor key={params.kind} kind={params.kind} />;
  return (
    <KindEditor key={params.draft.id} entry={params.draft} mode="draft" cardId={params.cardId} />
  );
}
