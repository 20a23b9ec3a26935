import { Controller } from '@nestjs/common';
import { cvImportRoutes as routes } from '@rung/shared/cvs';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { FieldService } from '../profiles/fields.service';
import { VocabularyService } from '../vocabulary/vocabulary.service';
import { sortEntries } from './entry-sorting';

@Controller()
export class EntrySortingController {
  constructor(
    private readonly fields: FieldService,
    private readonly vocabulary: VocabularyService,
  ) {}

  @Endpoint(routes.sort)
  async sort({ userId, body }: Call<typeof routes.sort>): Promise<Answer<typeof routes.sort>> {
    return { fieldIds: sortEntries(this.vocabulary.current, await this.fields.of(userId), body.entries) };
  }
}
