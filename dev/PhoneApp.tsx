import type { ReactElement } from 'react';
import { App } from '@/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';

const services = createDeviceServices();

export function PhoneApp(): ReactElement {
  return <App services={services} />;
}
