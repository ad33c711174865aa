/** A base64 JPEG of bounded size, upright, on white and without EXIF. */
export async function shrink(uri: string, longestSide: number): Promise<string> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const drawing = canvas.getContext('2d');
  if (!drawing) throw new Error('The photo could not be drawn.');
  drawing.fillStyle = 'white';
  drawing.fillRect(0, 0, width, height);
  drawing.imageSmoothingQuality = 'high';
  drawing.drawImage(image, 0, 0, width, height);
  return canvas.toDataURL('image/jpeg', 0.8).replace('data:image/jpeg;base64,', '');
}
