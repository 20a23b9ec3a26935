import { Controller } from '@nestjs/common';
import { trackerFileRoutes as routes } from '@rung/shared/opportunities';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { sendCsv } from '../tables';
import { TrackerFileService } from './tracker-files.service';

@Controller()
export class TrackerFilesController {
  constructor(private readonly files: TrackerFileService) {}

  @Endpoint(routes.import)
  import({ userId, file, query }: Call<typeof routes.import>): Promise<Answer<typeof routes.import>> {
    return this.files.import(userId, file.path, query);
  }

  @Endpoint(routes.export)
  async export({ userId, query, response }: Call<typeof routes.export>): Promise<void> {
    sendCsv(response, 'rung-applications.csv', await this.files.export(userId, query.timeZone));
  }
}
