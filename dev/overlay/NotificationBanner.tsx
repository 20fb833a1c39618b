import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Logo, RiseIn, Row, SummaryCard, Text } from '../../src/components';
import type { LocalNotification } from '../../src/services/push';
import { useServices } from '../../src/services/ServicesContext';
import { spacing } from '../../src/theme';
import { FakePushService } from '../fakes/FakePushService';

const BANNER_TIMEOUT_MS = 6_000;

/** Shows what the fake push service delivers, as a phone would. A tap opens the notification. */
export function NotificationBanner() {
  const { push } = useServices();
  const top = useSafeAreaInsets().top + spacing.sm;
  const [notification, setNotification] = useState<LocalNotification | null>(null);

  useEffect(() => {
    if (!(push instanceof FakePushService)) return undefined;
    return push.onReceive((event) => {
      const isShown = event.type === 'delivered' && event.notification.channel !== 'restTimer';
      setNotification(isShown ? event.notification : null);
    });
  }, [push]);

  useEffect(() => {
    if (!notification) return undefined;
    const timeoutId = setTimeout(() => setNotification(null), BANNER_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [notification]);

  if (!notification || !(push instanceof FakePushService)) return null;
  return (
    <RiseIn style={[styles.banner, { top }]}>
      <SummaryCard
        accessibilityLabel={`Notification: ${notification.title}, ${notification.body}`}
        onPress={() => push.open(notification)}
      >
        <Row gap="md">
          <Logo size={40} />
          <Column fill>
            <Text variant="bodyStrong" numberOfLines={1}>
              {notification.title}
            </Text>
            <Text variant="caption" numberOfLines={3}>
              {notification.body}
            </Text>
          </Column>
        </Row>
      </SummaryCard>
    </RiseIn>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: spacing.sm, right: spacing.sm },
});
