import { Controller } from '@nestjs/common';
import { cvExportRoutes as routes } from '@rung/shared/cvs';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { CvExportService } from './cv-export.service';

@Controller()
export class CvExportController {
  constructor(private readonly exports: CvExportService) {}

  @Endpoint(routes.pdf)
  async pdf({ userId, params, response }: Call<typeof routes.pdf>): Promise<void> {
    const { name, content } = await this.exports.pdf(userId, params.id);
    response.attachment(name).send(content);
  }

  @Endpoint(routes.jsonResume)
  async jsonResume({ userId, params, response }: Call<typeof routes.jsonResume>): Promise<void> {
    const { name, content } = await this.exports.jsonResume(userId, params.id);
    response.attachment(name).send(content);
  }

  @Endpoint(routes.keep)
  keep({ userId, params }: Call<typeof routes.keep>): Promise<Answer<typeof routes.keep>> {
    return this.exports.keep(userId, params.id);
  }
}
