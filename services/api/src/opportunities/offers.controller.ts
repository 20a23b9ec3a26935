import { Controller } from '@nestjs/common';
import { offerRoutes as routes } from '@rung/shared/opportunities';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { OfferService } from './offers.service';
import { OwnArrangementService } from './own-arrangements.service';

type Offer = Answer<typeof routes.add>;

@Controller()
export class OffersController {
  constructor(
    private readonly offers: OfferService,
    private readonly own: OwnArrangementService,
  ) {}

  @Endpoint(routes.held)
  held({ userId, query }: Call<typeof routes.held>): Promise<Answer<typeof routes.held>> {
    return this.offers.heldBy(userId, query);
  }

  @Endpoint(routes.add)
  add({ userId, params, body }: Call<typeof routes.add>): Promise<Offer> {
    return this.own.addOffer(userId, params.id, body);
  }

  @Endpoint(routes.edit)
  edit({ userId, params, body }: Call<typeof routes.edit>): Promise<Offer> {
    return this.own.editOffer(userId, params.id, body);
  }

  @Endpoint(routes.remove)
  remove({ userId, params }: Call<typeof routes.remove>): Promise<void> {
    return this.own.remove(userId, 'offer', params.id);
  }

  @Endpoint(routes.make)
  make({ userId, params, body }: Call<typeof routes.make>): Promise<Offer> {
    return this.offers.make(userId, params.id, body);
  }

  @Endpoint(routes.revise)
  revise({ userId, params, body }: Call<typeof routes.revise>): Promise<Offer> {
    return this.offers.revise(userId, params.id, body);
  }

  @Endpoint(routes.retract)
  retract({ userId, params }: Call<typeof routes.retract>): Promise<Offer> {
    return this.offers.retract(userId, params.id);
  }

  @Endpoint(routes.answer)
  answer({ userId, params, body }: Call<typeof routes.answer>): Promise<Offer> {
    return this.offers.answer(userId, params.id, body);
  }
}
