import { createCanvasContext } from './canvas';

const RECEIPT_LINES = [
  '       CORNER SHOP',
  '   14 Mill Lane, Leeds',
  '',
  '18/01/2027          17:42',
  '-------------------------',
  'Sourdough loaf       3.20',
  'Milk 2L              1.65',
  'Free-range eggs      2.75',
  'Cheddar              4.10',
  'Ground coffee        5.50',
  '-------------------------',
  'TOTAL              £17.20',
  'Card               £17.20',
  '',
  '        Thank you',
];

/** Returns the data URI of a JPEG that shows a receipt on a table. */
export function drawSampleReceipt(): string {
  const context = createCanvasContext(1200, 1600, '#4A3F37');

  context.translate(600, 800);
  context.rotate(-0.015);
  context.fillStyle = '#FAF8F2';
  context.fillRect(-340, -500, 680, 1000);

  context.fillStyle = '#26221F';
  context.font = '38px monospace';
  RECEIPT_LINES.forEach((line, index) => context.fillText(line, -286, -400 + index * 58));

  return context.canvas.toDataURL('image/jpeg');
}
