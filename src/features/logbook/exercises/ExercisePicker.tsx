import { useState } from 'react';

import {
  type ExerciseOption,
  findExactMatch,
  listExerciseOptions,
  searchExercises,
} from './searchExercises';
import { useExerciseCatalog } from './useCatalogExercises';
import { useUnits } from '../../../api';
import {
  Banner,
  ListGroup,
  ListRow,
  ListSkeleton,
  SearchField,
  SectionHeader,
  Sheet,
} from '../../../components';
import { MAX_KEY_LENGTH, selectWorkoutsByExercise } from '../../../entries';
import { t } from '../../../i18n';
import { capitalizeFirst } from '../../../lib';
import { useAppSelector } from '../../../store/hooks';
import { describeSets } from '../summary/describeSets';
import { KIND_ICONS } from '../summary/formatting';

const MAX_RECENT_COUNT = 8;
const MAX_RESULT_COUNT = 20;

interface ExercisePickerProps {
  isVisible: boolean;
  onClose: () => void;
  /** Receives the canonical lowercase name, after the sheet has closed. */
  onSelect: (exercise: string) => void;
  title?: string;
}

type SelectionProps = Pick<ExercisePickerProps, 'onSelect'>;

function ExerciseSection({
  title,
  options,
  onSelect,
}: SelectionProps & { title: string; options: ExerciseOption[] }) {
  const units = useUnits();
  const workoutsByExercise = useAppSelector(selectWorkoutsByExercise);
  if (options.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {options.slice(0, MAX_RESULT_COUNT).map(({ name, muscles }) => {
          const lastSets = workoutsByExercise.get(name)?.[0]?.sets;
          return (
            <ListRow
              key={name}
              icon={lastSets ? 'time-outline' : KIND_ICONS.workout}
              title={capitalizeFirst(name)}
              subtitle={
                lastSets ? describeSets(lastSets, units) : capitalizeFirst(muscles.join(', '))
              }
              onPress={() => onSelect(name)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}

function SearchResults({
  query,
  options,
  onSelect,
}: SelectionProps & { query: string; options: ExerciseOption[] }) {
  const name = query.trim().toLowerCase().replace(/\s+/g, ' ');

  return (
    <>
      <ExerciseSection
        title={t('logbook.exercises.results')}
        options={searchExercises(options, query)}
        onSelect={onSelect}
      />
      {!findExactMatch(options, query) && (
        <ListGroup>
          <ListRow
            icon="add"
            title={t('logbook.exercises.useName', { name: capitalizeFirst(name) })}
            subtitle={t('logbook.exercises.useNameDescription')}
            onPress={() => onSelect(name)}
          />
        </ListGroup>
      )}
    </>
  );
}

function ExerciseSearch({ onSelect }: SelectionProps) {
  const [query, setQuery] = useState('');
  const { data: catalog, isError } = useExerciseCatalog();
  const workoutsByExercise = useAppSelector(selectWorkoutsByExercise);
  const options = listExerciseOptions([...workoutsByExercise.keys()], catalog?.results ?? []);

  return (
    <>
      <SearchField
        label={t('logbook.exercises.search')}
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_KEY_LENGTH}
      />
      {query.trim() ? (
        <SearchResults query={query} options={options} onSelect={onSelect} />
      ) : (
        <>
          <ExerciseSection
            title={t('logbook.exercises.recent')}
            options={options.slice(0, Math.min(workoutsByExercise.size, MAX_RECENT_COUNT))}
            onSelect={onSelect}
          />
          <ExerciseSection
            title={t('logbook.exercises.popular')}
            options={options.slice(workoutsByExercise.size)}
            onSelect={onSelect}
          />
        </>
      )}
      {!catalog && !isError && <ListSkeleton />}
      {!catalog && isError && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('logbook.exercises.catalogUnavailable')}
          message={t('logbook.exercises.catalogUnavailableMessage')}
        />
      )}
    </>
  );
}

export function ExercisePicker({
  onSelect,
  title = t('logbook.exercises.choose'),
  ...sheetProps
}: ExercisePickerProps) {
  function handleSelect(exercise: string) {
    sheetProps.onClose();
    onSelect(exercise);
  }

  return (
    <Sheet {...sheetProps} title={title} isFullHeight>
      <ExerciseSearch onSelect={handleSelect} />
    </Sheet>
  );
}
