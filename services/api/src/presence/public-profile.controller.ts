import { Controller, Param, Res } from '@nestjs/common';
import { publicLinks } from '@rung/shared/links';
import { pageHandle } from '@rung/shared/presence';
import type { Response } from 'express';
import { PublicPage } from '../platform/http/public-page';
import { EntryService } from '../profiles/entries.service';
import { MemberService } from '../profiles/members.service';
import { PageFrame } from '../public-pages/page-frame';
import { publicProfilePage } from './public-profile-page';
import { ShowcaseQueries } from './showcase.queries';

@Controller()
export class PublicProfileController {
  constructor(
    private readonly frame: PageFrame,
    private readonly queries: ShowcaseQueries,
    private readonly members: MemberService,
    private readonly entries: EntryService,
  ) {}

  @PublicPage(publicLinks.member(':handle'))
  async profile(@Param('handle') typed: string, @Res() response: Response): Promise<void> {
    const handle = pageHandle.safeParse(typed).data;
    const page = handle && (await this.queries.openPage(handle));
    if (!page) return this.frame.sendMissing(response);
    const member = await this.members.withFields(page.userId);
    const fields = member.fields.filter(({ id }) => page.fieldIds.includes(id));
    this.frame.send(
      response,
      publicProfilePage(page.handle, member, fields, await this.entries.ofMember(member.id)),
    );
  }
}
