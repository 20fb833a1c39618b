import type { ComponentProps, PropsWithChildren } from 'react';

import { type IconName, ListGroup, ListRow, SectionHeader, Switch } from '../../components';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>{children}</ListGroup>
    </>
  );
}

/** A row that opens a screen or a sheet. */
export function NavigationRow(props: ComponentProps<typeof ListRow>) {
  return <ListRow variant="menu" hasChevron {...props} />;
}

interface SwitchRowProps {
  icon: IconName;
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ icon, title, ...switchProps }: SwitchRowProps) {
  const control = <Switch accessibilityLabel={title} {...switchProps} />;
  return <ListRow variant="menu" icon={icon} title={title} control={control} />;
}
