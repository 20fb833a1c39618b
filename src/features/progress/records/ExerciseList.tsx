import type { PropsWithChildren } from 'react';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ExerciseCard } from './ExerciseCard';
import type { ExerciseSummary } from '../../../api';
import { Column, SearchField, SectionHeader, Text, useRefreshControl } from '../../../components';
import { t } from '../../../i18n';
import { createSearchMatcher, normalizeSearchText } from '../../../lib';
import { spacing } from '../../../theme';

const MIN_EXERCISE_COUNT_FOR_SEARCH = 20;

interface ExerciseListProps extends PropsWithChildren {
  /** The most recently trained exercise is first. */
  exercises: ExerciseSummary[];
  onRefresh: () => unknown;
}

/** The record table, below `children`, which give way to the results during a search. */
export function ExerciseList({ exercises, onRefresh, children }: ExerciseListProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const [searchText, setSearchText] = useState('');
  const [isSortedByName, setIsSortedByName] = useState(false);
  const matchesSearch = createSearchMatcher(searchText);
  const visibleExercises = exercises.filter(({ label }) =>
    matchesSearch(normalizeSearchText(label)),
  );
  if (isSortedByName)
    visibleExercises.sort((first, second) => first.label.localeCompare(second.label));

  const header = (
    <Column gap="gap" style={styles.item}>
      {searchText === '' && children}
      <SectionHeader
        title={t('progress.records.allExercises')}
        action={{
          icon: 'swap-vertical',
          label: t(
            isSortedByName
              ? 'progress.records.sortOrders.name'
              : 'progress.records.sortOrders.recent',
          ),
          onPress: () => setIsSortedByName(!isSortedByName),
        }}
      />
      {exercises.length >= MIN_EXERCISE_COUNT_FOR_SEARCH && (
        <SearchField
          label={t('progress.records.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </Column>
  );

  return (
    <FlatList
      data={visibleExercises}
      keyExtractor={(summary) => summary.exercise}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ExerciseCard summary={item} />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<Text color="textSecondary">{t('progress.records.noMatch')}</Text>}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingVertical: spacing.card },
  item: { paddingBottom: spacing.gap },
});
