import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers a download to the system, which can preview it, save it or open it in another app. */
export async function handOver(response: Response, name: string): Promise<void> {
  const folder = new Directory(Paths.cache, 'downloads');
  folder.create({ idempotent: true });
  const file = new File(folder, name.replace(/[/\\%#?]/g, '_'));
  file.create({ overwrite: true });
  file.write(new Uint8Array(await response.arrayBuffer()));
  await shareAsync(file.uri, {
    mimeType: response.headers.get('Content-Type')?.split(';')[0],
    dialogTitle: name,
  });
}
