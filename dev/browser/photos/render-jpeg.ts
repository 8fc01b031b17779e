const JPEG_QUALITY = 0.8;

export type DrawingContext = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

export function renderJpeg(
  { width, height }: { width: number; height: number },
  drawImage: (context: DrawingContext) => void,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`Cannot create a 2D context of ${width} × ${height} px`);
  drawImage(context);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
