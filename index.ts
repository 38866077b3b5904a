// First, because isomorphic-git reads these globals.
import './src/data/platform/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/core/App';
import { refreshCachedEntitlement } from './src/core/features/plan';
import { createDeviceAdapters } from './src/data/platform/createDeviceAdapters';
import { createPush } from './src/data/platform/createPush';
import { createStoreClient } from './src/data/platform/createStoreClient';
import { deviceViews } from './src/data/platform/deviceViews';
import { readAppConfiguration } from './src/data/platform/readAppConfiguration';
import { readLegalUrls } from './src/data/platform/readLegalUrls';

const deviceAdapters = createDeviceAdapters(readAppConfiguration());
const adapters = {
  ...deviceAdapters,
  legalUrls: readLegalUrls(),
  push: createPush(() => refreshCachedEntitlement(deviceAdapters)),
  storeClient: createStoreClient(deviceAdapters.configuration.applicationId),
};

registerRootComponent(() => createElement(App, { adapters, views: deviceViews }));
