// First, because isomorphic-git reads these globals.
import './src/data/platform/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/core/App';
import { createDeviceAdapters } from './src/data/platform/createDeviceAdapters';
import { deviceViews } from './src/data/platform/deviceViews';
import { readAppConfiguration } from './src/data/platform/readAppConfiguration';

const adapters = createDeviceAdapters(readAppConfiguration());

registerRootComponent(() => createElement(App, { adapters, views: deviceViews }));
