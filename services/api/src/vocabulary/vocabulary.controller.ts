import { Controller } from '@nestjs/common';
import { vocabularyRoutes as routes } from '@rung/shared/matching';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { VocabularyService } from './vocabulary.service';

@Controller()
export class VocabularyController {
  constructor(private readonly vocabulary: VocabularyService) {}

  @Endpoint(routes.complete)
  complete({ query }: Call<typeof routes.complete>): Promise<Answer<typeof routes.complete>> {
    return Promise.resolve({ values: this.vocabulary.current.complete(query.kind, query.q) });
  }

  @Endpoint(routes.credits)
  credits(): Promise<Answer<typeof routes.credits>> {
    return Promise.resolve({ credits: this.vocabulary.current.credits });
  }
}
