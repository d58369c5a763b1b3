import type { Greenhouse } from '@/domain/greenhouses/types';

import type { DocumentQuery } from './documentQuery';

export function buildRuleQuery({ orgId, id }: Greenhouse): DocumentQuery<'rules'> {
  return {
    collectionName: 'rules',
    filters: [
      ['orgId', '==', orgId],
      ['greenhouseId', '==', id],
    ],
  };
}
