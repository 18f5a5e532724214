import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { createDeviceServices } from '@/services/device';

registerRootComponent(createApp(createDeviceServices()));
