import { Controller } from '@nestjs/common';
import { saveRoutes as routes } from '@rung/shared/opportunities';
import { type Call, Endpoint } from '../platform/http/endpoint';
import { TrackingService } from './tracking.service';

@Controller()
export class SavesController {
  constructor(private readonly tracking: TrackingService) {}

  @Endpoint(routes.save)
  save({ userId, params }: Call<typeof routes.save>): Promise<void> {
    return this.tracking.save(userId, params.id);
  }

  @Endpoint(routes.unsave)
  unsave({ userId, params }: Call<typeof routes.unsave>): Promise<void> {
    return this.tracking.unsave(userId, params.id);
  }
}
