import { type IconName, ListGroup, ListRow, SectionHeader, Switch } from '../../src/components';
import { useServices } from '../../src/services/ServicesContext';
import { FakeNetworkService } from '../fakes/FakeNetworkService';
import { FakePermissionService } from '../fakes/FakePermissionService';
import { useObservable } from '../fakes/Observable';

const PERMISSION_ROWS = [
  { name: 'camera', label: 'Allow camera', icon: 'camera-outline' },
  { name: 'microphone', label: 'Allow microphone', icon: 'mic-outline' },
  { name: 'notifications', label: 'Allow notifications', icon: 'notifications-outline' },
] as const;

/** Absent on a phone, which has its own settings for these. */
export function DeviceSection() {
  const { network, permissions } = useServices();
  const isFake =
    network instanceof FakeNetworkService && permissions instanceof FakePermissionService;
  return isFake ? <DeviceSwitches network={network} permissions={permissions} /> : null;
}

interface DeviceSwitchesProps {
  network: FakeNetworkService;
  permissions: FakePermissionService;
}

function DeviceSwitches({ network, permissions }: DeviceSwitchesProps) {
  const isOnline = useObservable(network.isOnline);
  const statuses = useObservable(permissions.statuses);

  return (
    <>
      <SectionHeader title="Phone" />
      <ListGroup>
        <SwitchRow
          label="Offline"
          icon="airplane-outline"
          value={!isOnline}
          onChange={(isOffline) => network.setOnline(!isOffline)}
        />
        {PERMISSION_ROWS.map(({ name, ...row }) => (
          <SwitchRow
            key={name}
            {...row}
            value={statuses[name] === 'granted'}
            onChange={(isAllowed) => permissions.setStatus(name, isAllowed ? 'granted' : 'denied')}
          />
        ))}
      </ListGroup>
    </>
  );
}

interface SwitchRowProps {
  label: string;
  icon: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

function SwitchRow({ label, icon, ...switchProps }: SwitchRowProps) {
  return (
    <ListRow
      variant="menu"
      title={label}
      icon={icon}
      control={<Switch {...switchProps} accessibilityLabel={label} />}
    />
  );
}
