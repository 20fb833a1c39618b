import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useUpdateReminderMutation } from './remindersApi';
import {
  describeCondition,
  describeSchedule,
  describeStatus,
  formatScheduleTime,
  getPlainWeekdays,
} from './scheduleText';
import { WeekdayRow } from './Weekdays';
import type { Reminder } from '../../api';
import {
  Badge,
  Card,
  Column,
  preventLineBreaks,
  Row,
  Switch,
  Text,
  useErrorToast,
  useIsNarrowWindow,
} from '../../components';
import { t } from '../../i18n';
import { useToday } from '../../lib';
import { usePermission } from '../../services/usePermission';
import { spacing } from '../../theme';

const SWITCH_CLEARANCE = 60;

function ReminderSwitch({ reminder: { id, active, text } }: { reminder: Reminder }) {
  const showError = useErrorToast();
  const [updateReminder] = useUpdateReminderMutation();

  function setActive(isActive: boolean) {
    updateReminder({ id, patchedReminderInputRequest: { active: isActive } })
      .unwrap()
      .catch(showError);
  }

  return (
    <View style={styles.switch}>
      <Switch value={active} accessibilityLabel={text} onChange={setActive} />
    </View>
  );
}

export function ReminderCard({ reminder }: { reminder: Reminder }) {
  const separator = useIsNarrowWindow() ? '\n' : ' · ';
  const navigation = useNavigation();
  const isDenied = usePermission('notifications').status === 'denied';
  const { active, adaptive, condition, nextFireAt, schedule, text } = reminder;
  const time = formatScheduleTime(schedule);
  const status = describeStatus(reminder, useToday());
  const description = describeSchedule(schedule);
  const weekdays = getPlainWeekdays(schedule);
  const adaptiveLabel = adaptive && t('reminders.adaptive');
  const conditionLabel = condition && describeCondition(condition);
  const deniedLabel = isDenied && active && nextFireAt && t('reminders.permission.badge');
  const badgeLabels = [adaptiveLabel, conditionLabel, deniedLabel].filter(Boolean);

  return (
    <View>
      <Card
        gap="gap"
        accessibilityLabel={[text, time, description, status, ...badgeLabels].join(', ')}
        onPress={() => navigation.navigate('ReminderEditor', { reminder })}
      >
        <Column style={styles.heading}>
          <Text variant="title" color={nextFireAt ? 'textPrimary' : 'textSecondary'}>
            {time}
          </Text>
          <Text variant="caption" color="textSecondary">
            <Text variant="bodyStrong">{text}</Text>
            {separator}
            {preventLineBreaks(status)}
          </Text>
        </Column>
        {weekdays ? (
          <WeekdayRow weekdays={weekdays} />
        ) : (
          <Text variant="captionStrong" color="textSecondary">
            {description}
          </Text>
        )}
        {badgeLabels.length > 0 && (
          <Row gap="xs" wrap>
            {adaptiveLabel && <Badge tone="brand" icon="pulse-outline" label={adaptiveLabel} />}
            {conditionLabel && <Badge label={conditionLabel} />}
            {deniedLabel && <Badge tone="warning" label={deniedLabel} />}
          </Row>
        )}
      </Card>
      {/* A screen reader cannot reach a control inside a button, so the switch overlays it. */}
      {nextFireAt && <ReminderSwitch reminder={reminder} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: SWITCH_CLEARANCE },
  switch: { position: 'absolute', top: spacing.page, right: spacing.lg },
});
