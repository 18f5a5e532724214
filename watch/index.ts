import '../global.css';

import { registerRootComponent } from 'expo';

import { createClock } from '@/services/device/clock.service';

import { createPayloadSource } from './payload-source.service';
import { createWatchApp } from './src/createWatchApp';

registerRootComponent(
  createWatchApp({
    clock: createClock(),
    payloadSource: createPayloadSource(),
  }),
);
