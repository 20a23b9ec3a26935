import type { Provider } from '@nestjs/common';
import { EventBus } from './bus/event-bus';
import { LocalBus } from './bus/local-bus';
import { RedisBus } from './bus/redis-bus';
import { Database } from './database/database';
import { openDatabase } from './database/open-database';
import { Log } from './log';
import { RedisLink } from './redis';
import { Scheduler } from './scheduler';
import { Settings } from './settings';
import { FileStore } from './storage/file-store';
import { FolderStore } from './storage/folder-store';

async function openFileStore(settings: Settings): Promise<FileStore> {
  if (!settings.env.S3_BUCKET) return new FolderStore(settings);
  const { S3Store } = await import('./storage/s3-store');
  return S3Store.open(settings.env.S3_BUCKET, settings);
}

function openBus({ connections }: RedisLink): EventBus {
  return connections ? new RedisBus(connections.commands, connections.subscriber) : new LocalBus();
}

/** Each has a local and a networked side, chosen by the settings. */
export const OUTSIDE_NEEDS: Provider[] = [
  { provide: Database, useFactory: openDatabase, inject: [Settings, Log, Scheduler] },
  { provide: FileStore, useFactory: openFileStore, inject: [Settings] },
  { provide: RedisLink, useFactory: (settings: Settings) => RedisLink.open(settings), inject: [Settings] },
  { provide: EventBus, useFactory: openBus, inject: [RedisLink] },
];
