import type { ReactElement } from 'react';
import { App } from '@/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { createServerClient } from '@/services/device/server/createServerClient';

const services = createDeviceServices(createServerClient(null));

export function PhoneApp(): ReactElement {
  return <App services={services} />;
}
