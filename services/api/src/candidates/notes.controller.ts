import { Controller } from '@nestjs/common';
import { candidateNoteRoutes as routes } from '@rung/shared/candidates';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { CandidateNoteService } from './notes.service';

@Controller()
export class CandidateNotesController {
  constructor(private readonly notes: CandidateNoteService) {}

  @Endpoint(routes.all)
  all({ userId, params, query }: Call<typeof routes.all>): Promise<Answer<typeof routes.all>> {
    return this.notes.all(userId, params, query);
  }

  @Endpoint(routes.add)
  add({ userId, params, body }: Call<typeof routes.add>): Promise<Answer<typeof routes.add>> {
    return this.notes.add(userId, params, body.text);
  }

  @Endpoint(routes.remove)
  remove({ userId, params }: Call<typeof routes.remove>): Promise<void> {
    return this.notes.remove(userId, params.id);
  }
}
