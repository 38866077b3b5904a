// `npm run generate:icons`: renders assets/mark.svg to the PNG files that app.config.ts names.
import fs from 'node:fs';
import { join } from 'node:path';

import { runCommand } from '../dev/commands/runCommand';
import { launchChromium } from '../test/browser/harness/launchChromium';

const ASSETS_DIRECTORY = join(__dirname, '../assets');

// Android masks an adaptive icon to a circle of 61% of its side, and a splash image to a circle too.
const ICONS = [
  { name: 'icon', size: 1024, markScale: 0.76, color: '#FFF9F3', background: 'linear-gradient(#6A4431, #503123)' },
  { name: 'adaptive-icon', size: 1024, markScale: 0.5, color: '#FFF9F3' },
  { name: 'monochrome-icon', size: 1024, markScale: 0.5, color: '#000000' },
  { name: 'notification-icon', size: 96, markScale: 1, color: '#FFFFFF' },
  { name: 'splash-light', size: 640, markScale: 0.8, color: '#5C3A2A' },
  { name: 'splash-dark', size: 640, markScale: 0.8, color: '#E0AC90' },
];

runCommand(async () => {
  const mark = fs.readFileSync(join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await launchChromium();
  try {
    for (const { name, size, markScale, color, background = 'none' } of ICONS) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(`
        <style>
          body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
          svg { width: ${size * markScale}px; color: ${color} }
        </style>
        ${mark}`);
      await page.screenshot({ path: join(ASSETS_DIRECTORY, `${name}.png`), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
});
