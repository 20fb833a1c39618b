import { useState } from 'react';

import { DeviceSection } from './DeviceSection';
import { DevMenuButton } from './DevMenuButton';
import { HomeWidgetsSection } from './HomeWidgetsSection';
import { LiveActivitySection } from './LiveActivitySection';
import { NotificationsSection } from './NotificationsSection';
import { NudgeSection } from './NudgeSection';
import { PlanSection } from './PlanSection';
import { Sheet } from '../../src/components';

export function DevMenu({ isInStatusBar }: { isInStatusBar: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  return (
    <>
      {!isOpen && <DevMenuButton isInStatusBar={isInStatusBar} onPress={() => setIsOpen(true)} />}
      <Sheet
        isVisible={isOpen}
        onClose={closeMenu}
        title="Developer menu"
        subtitle="Not part of the released app"
      >
        <LiveActivitySection />
        <PlanSection />
        <DeviceSection />
        <NudgeSection onSend={closeMenu} />
        <NotificationsSection onFire={closeMenu} />
        <HomeWidgetsSection />
      </Sheet>
    </>
  );
}
