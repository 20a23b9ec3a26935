import { Controller } from '@nestjs/common';
import { vacancyRoutes as routes } from '@rung/shared/vacancies';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { VacancyService } from './vacancies.service';

@Controller()
export class VacanciesController {
  constructor(private readonly vacancies: VacancyService) {}

  @Endpoint(routes.create)
  create({ userId, body }: Call<typeof routes.create>): Promise<Answer<typeof routes.create>> {
    return this.vacancies.create(userId, body);
  }

  @Endpoint(routes.mine)
  mine({ userId, query }: Call<typeof routes.mine>): Promise<Answer<typeof routes.mine>> {
    return this.vacancies.administeredBy(userId, query);
  }

  @Endpoint(routes.update)
  update({ userId, params, body }: Call<typeof routes.update>): Promise<Answer<typeof routes.update>> {
    return this.vacancies.update(userId, params.id, body);
  }

  @Endpoint(routes.remove)
  remove({ userId, params }: Call<typeof routes.remove>): Promise<void> {
    return this.vacancies.remove(userId, params.id);
  }

  @Endpoint(routes.publish)
  publish({ userId, params }: Call<typeof routes.publish>): Promise<Answer<typeof routes.publish>> {
    return this.vacancies.move(userId, params.id, 'publish');
  }

  @Endpoint(routes.close)
  close({ userId, params }: Call<typeof routes.close>): Promise<Answer<typeof routes.close>> {
    return this.vacancies.move(userId, params.id, 'close');
  }

  @Endpoint(routes.reopen)
  reopen({ userId, params }: Call<typeof routes.reopen>): Promise<Answer<typeof routes.reopen>> {
    return this.vacancies.move(userId, params.id, 'reopen');
  }
}
