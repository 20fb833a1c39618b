import type { ReactNode } from 'react';

import { useUnits } from '../../../../api';
import { Column, Row, Text } from '../../../../components';
import { selectExerciseHistory } from '../../../../entries';
import { t } from '../../../../i18n';
import { capitalizeFirst } from '../../../../lib';
import { useAppSelector } from '../../../../store/hooks';
import { describeSets } from '../../summary/describeSets';
import { usePreviousEntry } from '../EditedEntryContext';

export function ExerciseHeader({ exercise, menu }: { exercise: string; menu: ReactNode }) {
  const units = useUnits();
  const previousEntry = usePreviousEntry(
    useAppSelector((state) => selectExerciseHistory(state, exercise)),
  );

  return (
    <Row>
      <Column fill>
        <Text variant="heading" role="heading">
          {capitalizeFirst(exercise)}
        </Text>
        {previousEntry && (
          <Text variant="caption" color="textSecondary">
            {t('logbook.editor.lastTime', { summary: describeSets(previousEntry.sets, units) })}
          </Text>
        )}
      </Column>
      {menu}
    </Row>
  );
}
