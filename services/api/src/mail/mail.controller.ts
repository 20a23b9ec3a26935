import { Controller } from '@nestjs/common';
import { mailRoutes as routes } from '@rung/shared/mail';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { LinkTokens } from '../platform/link-tokens';
import { MemberService } from '../profiles/members.service';
import { AddressConfirmation } from './address-confirmation';
import { UNSUBSCRIBE } from './mail-delivery';
import { MailService } from './mail.service';

@Controller()
export class MailController {
  constructor(
    private readonly mail: MailService,
    private readonly confirmation: AddressConfirmation,
    private readonly members: MemberService,
    private readonly tokens: LinkTokens,
  ) {}

  @Endpoint(routes.settings)
  settings({ userId }: Call<typeof routes.settings>): Promise<Answer<typeof routes.settings>> {
    return this.mail.settingsOf(userId);
  }

  @Endpoint(routes.mute)
  mute({ userId, body }: Call<typeof routes.mute>): Promise<Answer<typeof routes.mute>> {
    return this.mail.mute(userId, body.muted);
  }

  @Endpoint(routes.askToConfirm)
  askToConfirm({ userId }: Call<typeof routes.askToConfirm>): Promise<void> {
    return this.confirmation.ask(userId);
  }

  @Endpoint(routes.confirm)
  confirm({ body }: Call<typeof routes.confirm>): Promise<void> {
    return this.confirmation.confirmByToken(body.token);
  }

  @Endpoint(routes.unsubscribe)
  async unsubscribe({ params }: Call<typeof routes.unsubscribe>): Promise<void> {
    const { userId, kind } = await this.tokens.read(UNSUBSCRIBE, params.token);
    const { id } = await this.members.get(userId);
    await this.mail.mute(id, [...(await this.mail.settingsOf(id)).muted, kind]);
  }
}
