import { cryptography } from '../../src/data/platform/cryptography';
import { buildDevAddresses } from '../devAddresses';
import type { DevEnvironment } from '../devEnvironment';
import { createFakePlanAdapters } from '../fakes/createFakePlanAdapters';
import { applyPhoneInsets } from './applyPhoneInsets';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserImages } from './browserImages';
import { createBrowserDocuments } from './createBrowserDocuments';
import { createBrowserSystem } from './createBrowserSystem';
import { createPreviewFakes } from './createPreviewFakes';
import { parsePreviewParameters } from './previewParameters';
import { runSetUp } from './runSetUp';
import { createBrowserStorage } from './storage/createBrowserStorage';

export function createBrowserEnvironment(): DevEnvironment {
  const parameters = parsePreviewParameters(location.search);
  const { serverUrl, insecureGitOrigins } = buildDevAddresses(location.hostname);
  const storage = createBrowserStorage(parameters.device, parameters.template);
  const deviceFakes = createPreviewFakes(parameters.device, parameters.now);
  const { camera, ...fakeAdapters } = deviceFakes;
  const deviceAdapters = {
    ...fakeAdapters,
    ...storage.adapters,
    configuration: {
      appVersion: '1.0.0',
      applicationId: 'app.counterfoil',
      serverUrl: parameters.serverUrl ?? serverUrl,
      insecureGitOrigins: insecureGitOrigins.concat(parameters.gitOrigin ?? []),
    },
    cryptography,
    documents: createBrowserDocuments(storage.adapters.fileSystem),
    images: browserImages,
    system: createBrowserSystem(parameters.os),
  };
  const planAdapters = createFakePlanAdapters(deviceAdapters);
  const fakes = { ...deviceFakes, ...planAdapters };

  if (parameters.insets) applyPhoneInsets();

  return {
    adapters: { ...deviceAdapters, ...planAdapters },
    views: { CameraPreview: camera.CameraPreview, DatePicker: BrowserDatePicker },
    fakes,
    isMenuEnabled: parameters.devMenu,
    async resetInstall() {
      storage.scheduleWipe();
      location.reload();
    },
    onServicesReady(services) {
      window.counterfoil = {
        services,
        fakes,
        runSetUp: (name, argument) => runSetUp({ services, fakes }, name, argument),
        flushStorage: storage.flushChanges,
      };
    },
  };
}
