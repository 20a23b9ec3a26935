import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import {
  type OwnContactRow,
  type InterviewRow,
  interviews,
  type OfferRow,
  offers,
  opportunityContacts,
  type OpportunityMoveRow,
  opportunityMoves,
  opportunityTasks,
  type TaskRow,
} from './opportunities.tables';

export interface History {
  moves: OpportunityMoveRow[];
  interviews: InterviewRow[];
  offers: OfferRow[];
}

export interface Plans {
  tasks: TaskRow[];
  contacts: OwnContactRow[];
}

const TABLES = {
  move: opportunityMoves,
  interview: interviews,
  offer: offers,
  task: opportunityTasks,
  contact: opportunityContacts,
};
export type RecordKind = keyof typeof TABLES;

/** The records that hang on an opportunity. */
@Injectable()
export class RecordQueries {
  constructor(private readonly db: Database) {}

  /** Each kind oldest first. */
  async history(id: string): Promise<History> {
    const { orm } = this.db;
    return {
      moves: await orm
        .select()
        .from(opportunityMoves)
        .where(eq(opportunityMoves.opportunityId, id))
        .orderBy(opportunityMoves.id),
      interviews: await orm
        .select()
        .from(interviews)
        .where(eq(interviews.opportunityId, id))
        .orderBy(interviews.id),
      offers: await orm.select().from(offers).where(eq(offers.opportunityId, id)).orderBy(offers.id),
    };
  }

  async plans(id: string): Promise<Plans> {
    const { orm } = this.db;
    return {
      tasks: await orm
        .select()
        .from(opportunityTasks)
        .where(eq(opportunityTasks.opportunityId, id))
        .orderBy(opportunityTasks.createdAt),
      contacts: await orm
        .select()
        .from(opportunityContacts)
        .where(eq(opportunityContacts.opportunityId, id))
        .orderBy(opportunityContacts.createdAt),
    };
  }

  countOf(kind: RecordKind, opportunityId: string): Promise<number> {
    return this.db.orm.$count(TABLES[kind], eq(TABLES[kind].opportunityId, opportunityId));
  }

  async remove(kind: RecordKind, opportunityId: string, id: string): Promise<void> {
    const table = TABLES[kind];
    await this.db.orm.delete(table).where(and(eq(table.id, id), eq(table.opportunityId, opportunityId)));
  }

  async addMoves(moves: (typeof opportunityMoves.$inferInsert)[]): Promise<void> {
    if (moves.length > 0) await this.db.orm.insert(opportunityMoves).values(moves);
  }

  /** Gives nothing when the id is that of another opportunity's task. */
  async putTask(task: Omit<TaskRow, 'createdAt'>): Promise<TaskRow | undefined> {
    const [row] = await this.db.orm
      .insert(opportunityTasks)
      .values(task)
      .onConflictDoUpdate({
        target: opportunityTasks.id,
        set: task,
        setWhere: eq(opportunityTasks.opportunityId, task.opportunityId),
      })
      .returning();
    return row;
  }

  /** Gives nothing when the id is that of another opportunity's contact. */
  async putContact(contact: Omit<OwnContactRow, 'createdAt'>): Promise<OwnContactRow | undefined> {
    const [row] = await this.db.orm
      .insert(opportunityContacts)
      .values(contact)
      .onConflictDoUpdate({
        target: opportunityContacts.id,
        set: contact,
        setWhere: eq(opportunityContacts.opportunityId, contact.opportunityId),
      })
      .returning();
    return row;
  }
}
