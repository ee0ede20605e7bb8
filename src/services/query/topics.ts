import type { QueryClient } from '@tanstack/react-query';
import type { Schema } from '../../types/api';

export type Topic = Schema<'Topic'>;

/** A query key starts with its topic. This table lists the other queries that a change to the topic outdates. */
const DEPENDENT_QUERY_ROOTS: Record<Topic, (Topic | 'home')[]> = {
  account: ['home'],
  admin: ['home'],
  alerts: ['home'],
  approvals: ['home'],
  bookings: ['home', 'rooms'],
  card: ['home'],
  dorm: ['home'],
  health: ['home'],
  helpRequests: ['home'],
  locate: [],
  messages: ['home'],
  notices: ['home'],
  notifications: ['home'],
  oa: ['home', 'dorm'],
  rollCalls: ['home'],
  rooms: [],
  rosterImports: [],
  terminals: ['home', 'bookings', 'dorm'],
};

export function invalidateTopics(queryClient: QueryClient, topics: Topic[]): Promise<void> {
  const queryRoots = new Set<unknown>(topics.flatMap(topic => [topic, ...DEPENDENT_QUERY_ROOTS[topic]]));
  return queryClient.invalidateQueries({ predicate: query => queryRoots.has(query.queryKey[0]) });
}
