export function createCanvasContext(width: number, height: number, backgroundColor: string): CanvasRenderingContext2D {
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  if (!context) throw new Error(`Cannot create a 2D canvas of ${width} by ${height} pixels`);
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, width, height);
  return context;
}
