import { Controller } from '@nestjs/common';
import { blockRoutes as routes } from '@rung/shared/blocks';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { BlockService } from './blocks.service';

@Controller()
export class BlocksController {
  constructor(private readonly blocks: BlockService) {}

  @Endpoint(routes.list)
  list({ userId, query }: Call<typeof routes.list>): Promise<Answer<typeof routes.list>> {
    return this.blocks.blockedBy(userId, query);
  }

  @Endpoint(routes.block)
  block({ userId, params }: Call<typeof routes.block>): Promise<void> {
    return this.blocks.block(userId, params.userId);
  }

  @Endpoint(routes.unblock)
  unblock({ userId, params }: Call<typeof routes.unblock>): Promise<void> {
    return this.blocks.unblock(userId, params.userId);
  }
}
