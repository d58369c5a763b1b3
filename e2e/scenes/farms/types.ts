import type { CollectionDocuments, CollectionName } from '@/domain/collections';
import type { Locale } from '@/domain/teams/types';

import type { TestUser } from '../../support/TestUser';
import type { NameTranslator } from './names';

export type FarmDocuments = { [Name in CollectionName]: CollectionDocuments[Name][] };

export interface FarmIdentity {
  /** Six characters. Every other ID of the farm starts with them. */
  orgId: string;
  owner: TestUser;
  viewer: TestUser;
  locale: Locale;
  translateName: NameTranslator;
}
