import { Controller } from '@nestjs/common';
import { ownDataRoutes as data, passwordRoutes as passwords } from '@rung/shared/self-service';
import { type Call, Endpoint } from '../platform/http/endpoint';
import { networkOf } from '../platform/network-of';
import { AccountDeletion } from './account-deletion';
import { DataArchive } from './data-archive';
import { PasswordChanges } from './password-changes';

@Controller()
export class SelfServiceController {
  constructor(
    private readonly passwordChanges: PasswordChanges,
    private readonly archive: DataArchive,
    private readonly deletion: AccountDeletion,
  ) {}

  @Endpoint(passwords.change)
  change({ userId, sessionId, body }: Call<typeof passwords.change>): Promise<void> {
    return this.passwordChanges.change({ userId, sessionId }, body.currentPassword, body.password);
  }

  @Endpoint(passwords.askToReset)
  askToReset({ body, request }: Call<typeof passwords.askToReset>): Promise<void> {
    return this.passwordChanges.mailResetLink(body.email, networkOf(request));
  }

  @Endpoint(passwords.reset)
  reset({ body }: Call<typeof passwords.reset>): Promise<void> {
    return this.passwordChanges.reset(body.token, body.password);
  }

  @Endpoint(data.download)
  download({ userId, response }: Call<typeof data.download>): Promise<void> {
    return this.archive.write(userId, response.attachment('rung-data.zip'));
  }

  @Endpoint(data.deleteAccount)
  deleteAccount({ userId, body }: Call<typeof data.deleteAccount>): Promise<void> {
    return this.deletion.carryOut(userId, body.password);
  }
}
