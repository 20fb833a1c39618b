import { StyleSheet } from 'react-native';

import { useUnits } from '../../../api';
import {
  Column,
  Headline,
  type IconName,
  ListGroup,
  ListRow,
  Logo,
  SectionHeader,
  useIsNarrowWindow,
} from '../../../components';
import { t } from '../../../i18n';
import { useAppDispatch } from '../../../store/hooks';
import { draftEdited } from '../state/composerSlice';

/** An example only fills the composer, so that nobody logs a workout that they did not do. */
export function EmptyThread() {
  const dispatch = useAppDispatch();
  const units = useUnits();
  const isNarrow = useIsNarrowWindow();
  const examples: { icon: IconName; text: string }[] = [
    { icon: 'barbell-outline', text: t(`chat.empty.workoutExample.${units}`) },
    { icon: 'restaurant-outline', text: t('chat.empty.mealExample') },
    { icon: 'moon-outline', text: t('chat.empty.sleepExample') },
    { icon: 'alarm-outline', text: t('chat.empty.reminderExample') },
  ];

  return (
    <Column gap="gap" justify="center" style={styles.container}>
      <Column gap="lg">
        {!isNarrow && <Logo size={52} />}
        <Headline
          text={t('chat.empty.title')}
          accentText={t('chat.empty.accentTitle')}
          description={t('chat.empty.description')}
        />
      </Column>
      <SectionHeader title={t('chat.empty.examples')} />
      <ListGroup>
        {examples.map(({ icon, text }) => (
          <ListRow
            key={icon}
            icon={icon}
            title={text}
            hasChevron
            onPress={() => dispatch(draftEdited(text))}
          />
        ))}
      </ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
