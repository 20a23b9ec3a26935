import { Controller } from '@nestjs/common';
import { teamReviewRoutes as routes } from '@rung/shared/hiring';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { TeamReviewService } from './team-review.service';

@Controller()
export class TeamReviewController {
  constructor(private readonly team: TeamReviewService) {}

  @Endpoint(routes.record)
  record({ userId, params }: Call<typeof routes.record>): Promise<Answer<typeof routes.record>> {
    return this.team.record(userId, params.id);
  }

  @Endpoint(routes.addNote)
  addNote({ userId, params, body }: Call<typeof routes.addNote>): Promise<Answer<typeof routes.addNote>> {
    return this.team.addNote(userId, params.id, body.text);
  }

  @Endpoint(routes.removeNote)
  removeNote({ userId, params }: Call<typeof routes.removeNote>): Promise<void> {
    return this.team.removeNote(userId, params.id, params.noteId);
  }

  @Endpoint(routes.rate)
  rate({ userId, params, body }: Call<typeof routes.rate>): Promise<Answer<typeof routes.rate>> {
    return this.team.rate(userId, params.id, body.stars);
  }
}
