import { MediaService } from '../media/media.service';
import type { SampleWorld } from './sample-world';

/** Uploads a picture of a bar chart, with bars from 0 to 10 high, and gives its URL. */
export async function samplePicture(
  { services }: SampleWorld,
  ownerId: string,
  bars: number[],
): Promise<string> {
  const shapes = bars.map(
    (bar, index) =>
      `<rect x="${70 + index * 122}" y="${490 - bar * 42}" width="86" height="${bar * 42}" rx="12"/>`,
  );
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540">
    <rect width="960" height="540" fill="#1a2744"/><g fill="#6b9ae8">${shapes.join('')}</g></svg>`;
  const { default: sharp } = await import('sharp');
  const picture = await sharp(Buffer.from(drawing)).jpeg().toBuffer();
  return (await services.get(MediaService).saveMade(ownerId, 'chart.jpg', picture)).url;
}
