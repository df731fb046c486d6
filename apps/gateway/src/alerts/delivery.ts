import type { Component, Delivery, Language, TaskStatus } from '@emt/domain';

/** What a message tells, as it stood when it happened. Nothing that a person typed as a note belongs here. */
export interface Facts {
  client: string;
  at: string;
  status?: TaskStatus;
  address?: string;
  technician?: string;
  elevator?: string;
  component?: Component | null;
}

export interface Alert extends Pick<Delivery, 'kind' | 'statusChangeId'> {
  taskId: string;
  facts: Facts;
}

export interface Addressee extends Pick<Delivery, 'audience' | 'recipient'> {
  /** Who is meant, whatever their number becomes: a client's or an employee's id, or management's number itself. */
  partyId: string;
  language: Language;
}

/** A row of `deliveries`, as far as sending needs it. */
export interface QueuedDelivery
  extends Omit<Alert, 'statusChangeId'>, Pick<Addressee, 'recipient' | 'language'> {
  id: string;
  document: { id: string; filename: string } | null;
  /** Those that failed. Being throttled is not a try. */
  tries: number;
  resends: number;
}

export type Failure = NonNullable<Delivery['failure']>;
