import { MAIL_KINDS } from '@rung/shared/mail';
import { AddressConfirmation } from '../mail/address-confirmation';
import { MailService } from '../mail/mail.service';
import type { Planter } from './sample-world';

/** Invented members can publish like confirmed ones, and are never written to. */
export const plantMailChoices: Planter = async ({ services, seeker, professional, employer, members }) => {
  for (const { id } of [seeker, professional, employer, ...members]) {
    await services.get(AddressConfirmation).confirm(id);
    await services.get(MailService).mute(id, MAIL_KINDS);
  }
};
