import { Controller } from '@nestjs/common';
import { cvImportRoutes as routes } from '@rung/shared/cvs';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { CvImportService } from './cv-import.service';

@Controller()
export class CvImportController {
  constructor(private readonly imports: CvImportService) {}

  @Endpoint(routes.preview)
  preview({ userId, file }: Call<typeof routes.preview>): Promise<Answer<typeof routes.preview>> {
    return this.imports.preview(userId, file);
  }

  @Endpoint(routes.save)
  save({ userId, body }: Call<typeof routes.save>): Promise<Answer<typeof routes.save>> {
    return this.imports.save(userId, body);
  }
}
