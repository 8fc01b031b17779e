const JPEG_QUALITY = 0.8;

export function renderJpeg(
  { width, height }: { width: number; height: number },
  drawImage: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`Cannot create a 2D context of ${width} × ${height} px`);
  drawImage(context);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
