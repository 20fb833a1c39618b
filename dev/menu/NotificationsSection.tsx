import { useEffect, useState } from 'react';

import { ListGroup, ListRow, SectionHeader, TextButton } from '../../src/components';
import { formatDate, formatTime, toLocalDate } from '../../src/lib';
import type { LocalNotification } from '../../src/services/push';
import { useServices } from '../../src/services/ServicesContext';
import { FakePushService } from '../fakes/FakePushService';

const MAX_ROW_COUNT = 6;
const POLL_INTERVAL_MS = 1_000;

export function NotificationsSection({ onFire }: { onFire: () => void }) {
  const { push } = useServices();
  const [notifications, setNotifications] = useState<LocalNotification[]>([]);

  useEffect(() => {
    const loadNotifications = () => void push.getScheduled().then(setNotifications);
    loadNotifications();
    const intervalId = setInterval(loadNotifications, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [push]);

  return (
    <>
      <SectionHeader title="Notifications" detail={`${notifications.length} scheduled`} />
      <ListGroup>
        {notifications.length === 0 && (
          <ListRow
            variant="menu"
            color="textSecondary"
            title="Reminders and rest timers appear here"
          />
        )}
        {notifications.slice(0, MAX_ROW_COUNT).map(({ id, title, body, fireAtMs }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={`${formatDate(toLocalDate(fireAtMs), 'medium')}, ${formatTime(fireAtMs)} · ${body}`}
            control={
              push instanceof FakePushService && (
                <TextButton
                  label="Fire now"
                  color="brandText"
                  accessibilityLabel={`Fire now: ${title}`}
                  onPress={() => {
                    onFire();
                    push.fire(id);
                  }}
                />
              )
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
