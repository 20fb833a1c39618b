import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FoodSelector } from './FoodSelector';
import { buildQuickAddItem, QuickAddFields, useQuickAddForm } from './QuickAddFields';
import { RecentMeals } from './RecentMeals';
import { SelectionBar } from './SelectionBar';
import { useDraftGuard } from './useDraftGuard';
import { MAX_QUERY_LENGTH } from './useFoodSearch';
import {
  Button,
  Chip,
  ChipRow,
  Column,
  IconButton,
  ScrollContent,
  SearchField,
  StackScreen,
  useBottomInset,
} from '../../../components';
import type { Meal, MealItem } from '../../../entries';
import { t } from '../../../i18n';
import { capitalizeFirst } from '../../../lib';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { usePermission } from '../../../services/usePermission';
import { sizes, spacing } from '../../../theme';
import { buildMeal, buildMealEntry } from '../meals/meals';
import { useLogMeal } from '../meals/useLogMeal';

const SECTIONS = ['search', 'recent', 'quickAdd'] as const;

export function AddMealScreen({ navigation }: ScreenProps<'AddMeal'>) {
  const { haptics } = useServices();
  const logMeal = useLogMeal('manual');
  const bottomInset = useBottomInset();
  const isCameraDenied = usePermission('camera').status === 'denied';
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('search');
  const [text, setText] = useState('');
  const [items, setItems] = useState<MealItem[]>([]);
  const quickAddForm = useQuickAddForm();
  const { isDirty } = useFormState({ control: quickAddForm.control });
  const hasSelection = items.length > 0;
  const { draftId, disableGuard } = useDraftGuard(hasSelection || isDirty);
  const query = text.trim();

  function selectItems(nextItems: MealItem[]) {
    haptics.play('selection');
    setItems(nextItems);
  }

  /** Logs `meal` at once, unless foods are already selected for it to join. */
  function addMeal(meal: Meal) {
    if (hasSelection) return selectItems([...items, ...meal.items]);
    void logMeal(meal);
    disableGuard();
    navigation.goBack();
  }

  const submitQuickAdd = quickAddForm.handleSubmit((values) => {
    addMeal(buildMeal([buildQuickAddItem(values)]));
    quickAddForm.reset();
    if (hasSelection) setSection('search');
  });

  function openQuickAdd() {
    quickAddForm.setValue('name', capitalizeFirst(query));
    setSection('quickAdd');
  }

  function openScanner() {
    if (hasSelection || isDirty) navigation.navigate('BarcodeScanner');
    else navigation.replace('BarcodeScanner');
  }

  function handleChangeText(nextText: string) {
    setText(nextText);
    if (section === 'quickAdd') setSection('search');
  }

  function renderFooter() {
    if (section === 'quickAdd') {
      return (
        <Button
          label={t(hasSelection ? 'foods.quickAdd.add' : 'foods.quickAdd.log')}
          onPress={submitQuickAdd}
        />
      );
    }
    const meal = buildMeal(items);
    const review = () =>
      navigation.navigate('EntryEditor', {
        draft: { ...buildMealEntry(meal, 'manual'), id: draftId },
      });
    return hasSelection && <SelectionBar meal={meal} onReview={review} />;
  }

  return (
    <StackScreen
      title={t('foods.add.title')}
      leading="close"
      headerRight={
        !isCameraDenied && (
          <IconButton
            icon="barcode-outline"
            accessibilityLabel={t('foods.scanner.title')}
            onPress={openScanner}
          />
        )
      }
      isScrollable={false}
      footer={renderFooter()}
    >
      <Column gap="gap" style={styles.controls}>
        <SearchField
          label={t('foods.search.label')}
          value={text}
          onChangeText={handleChangeText}
          maxLength={MAX_QUERY_LENGTH}
          selectTextOnFocus
        />
        <ChipRow>
          {SECTIONS.map((name) => (
            <Chip
              key={name}
              label={t(`foods.add.sections.${name}`)}
              isSelected={name === section}
              onPress={() => setSection(name)}
            />
          ))}
        </ChipRow>
      </Column>
      <ScrollContent bottomInset={bottomInset} keyboardOffset={sizes.button}>
        {section === 'quickAdd' ? (
          <QuickAddFields form={quickAddForm} />
        ) : (
          <RecentMeals
            section={section}
            query={query}
            onSelect={addMeal}
            emptyAction={{ label: t('foods.search.enterByHand'), onPress: openQuickAdd }}
          />
        )}
        {section === 'search' && query !== '' && (
          <FoodSelector
            query={query}
            items={items}
            onChange={selectItems}
            onEnterByHand={openQuickAdd}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.page, paddingBottom: spacing.gap },
});
