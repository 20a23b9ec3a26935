import type { ReactElement } from 'react';
import { useAlertPermission } from '@/lib/push';
import { IconRow } from '../kit';

export function DeviceAlertsRow(): ReactElement {
  const { granted, ask } = useAlertPermission();
  return (
    <IconRow
      icon="notifications-outline"
      label="Alerts on this device"
      detail={granted ? 'On' : 'Off. Turn them on to hear of replies as they come.'}
      onPress={granted ? undefined : ask}
    />
  );
}
