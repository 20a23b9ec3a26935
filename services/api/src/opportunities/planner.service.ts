import { Injectable } from '@nestjs/common';
import type { ContactInput, TaskInput } from '@rung/shared/opportunities';
import { found } from '../platform/http/refusals';
import { OpportunityService } from './opportunities.service';
import type { OwnContactRow, TaskRow } from './opportunities.tables';
import { RecordQueries } from './records.queries';
import { reminderFor } from './reminder-times';

/** A member's private tasks and contacts on an opportunity. */
@Injectable()
export class PlannerService {
  constructor(
    private readonly records: RecordQueries,
    private readonly opportunities: OpportunityService,
  ) {}

  async putTask(
    userId: string,
    opportunityId: string,
    id: string,
    { dueAt = null, ...task }: TaskInput,
  ): Promise<TaskRow> {
    await this.opportunities.held(userId, opportunityId);
    const remindAt = task.done ? null : reminderFor('task', dueAt);
    const row = found(await this.records.putTask({ ...task, id, opportunityId, dueAt, remindAt }), 'task');
    await this.opportunities.refuseTooMany('task', opportunityId);
    return row;
  }

  async putContact(
    userId: string,
    opportunityId: string,
    id: string,
    input: ContactInput,
  ): Promise<OwnContactRow> {
    await this.opportunities.held(userId, opportunityId);
    const contact = { role: null, email: null, phone: null, ...input, id, opportunityId };
    const row = found(await this.records.putContact(contact), 'contact');
    await this.opportunities.refuseTooMany('contact', opportunityId);
    return row;
  }

  async remove(userId: string, opportunityId: string, kind: 'task' | 'contact', id: string): Promise<void> {
    await this.opportunities.held(userId, opportunityId);
    await this.records.remove(kind, opportunityId, id);
  }
}
