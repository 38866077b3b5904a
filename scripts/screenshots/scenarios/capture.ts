import type { BrowserDevice } from '../../../test/browser/harness/openDevice';
import type { Scenario } from '../scenario';

interface ModeOptions {
  permission?: 'undetermined' | 'granted' | 'denied';
  setUps?: string[];
  runSteps?(device: BrowserDevice): Promise<void>;
}

function buildModeScenario(name: string, mode: string, options: ModeOptions = {}): Scenario {
  const { permission = 'granted', setUps = ['allowHostedReading'] } = options;
  return {
    name: `capture-${name}`,
    startState: mode === 'Type' ? 'sampleLedger' : 'emptyLedger',
    async runSteps(device) {
      await device.runSetUp('capture.setMediaPermissions', permission);
      for (const setUp of setUps) await device.runSetUp(`capture.${setUp}`);
      await device.tap('New transaction');
      await device.tap(mode);
      await options.runSteps?.(device);
    },
  };
}

async function holdRecordButton({ page, waitForText }: BrowserDevice): Promise<void> {
  await page.getByRole('button', { name: 'Record', exact: true }).hover();
  await page.mouse.down();
  await waitForText(/^0:(?!0[0-3])/);
}

export const scenarios: Scenario[] = [
  buildModeScenario('type', 'Type', {
    runSteps: ({ fillField }) => fillField('What did you spend?', '£40 at Corner Shop yesterday'),
  }),
  buildModeScenario('type-incomplete', 'Type', {
    runSteps: ({ fillField }) => fillField('What did you spend?', '12.50'),
  }),
  buildModeScenario('type-empty', 'Type', { runSteps: ({ tap }) => tap('Review draft') }),
  buildModeScenario('camera', 'Camera'),
  buildModeScenario('camera-permission', 'Camera', { permission: 'undetermined' }),
  buildModeScenario('camera-denied', 'Camera', { permission: 'denied' }),
  buildModeScenario('camera-offline', 'Camera', {
    setUps: ['allowHostedReading', 'disconnectNetwork'],
    runSteps: ({ tap }) => tap('Turn torch on'),
  }),
  buildModeScenario('camera-no-reader', 'Camera', { setUps: ['disconnectNetwork'] }),
  buildModeScenario('camera-retake', 'Camera', {
    async runSteps({ tap, waitForText }) {
      await tap('Take photo');
      await waitForText('Retake');
    },
  }),
  buildModeScenario('reader-setup', 'Camera', {
    setUps: ['disconnectNetwork'],
    runSteps: ({ tap }) => tap(/^Set up a reader/),
  }),
  buildModeScenario('consent', 'Camera', {
    setUps: [],
    async runSteps({ tap, waitForText }) {
      await tap('Take photo');
      await tap('Use photo');
      await waitForText('Only the capture is sent');
    },
  }),
  buildModeScenario('voice', 'Voice'),
  buildModeScenario('voice-permission', 'Voice', { permission: 'undetermined' }),
  buildModeScenario('voice-denied', 'Voice', { permission: 'denied' }),
  buildModeScenario('voice-too-short', 'Voice', { runSteps: ({ tap }) => tap('Record') }),
  buildModeScenario('voice-tapped', 'Voice', { runSteps: ({ tap }) => tap('Record without holding') }),
  buildModeScenario('voice-recording', 'Voice', { runSteps: holdRecordButton }),
  buildModeScenario('voice-cancelling', 'Voice', {
    async runSteps(device) {
      await holdRecordButton(device);
      await device.page.mouse.move(20, 560, { steps: 8 });
      await device.waitForText('Let go to cancel');
    },
  }),
];
