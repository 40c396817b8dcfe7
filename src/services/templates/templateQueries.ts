import type { Template, TemplateDelivery } from '@boothline/domain';

import type { LiveQuery } from '../cache/liveQueries';
import type { Services } from '../createServices';
import type { DocumentMap, WithId } from '../subscription';
import type { DeliveryFilter } from './templateService';

export interface TemplateQueries {
  templates: LiveQuery<DocumentMap<Template>>;
  getDeliveries(filter: DeliveryFilter): LiveQuery<WithId<TemplateDelivery>[]>;
}

export function createTemplateQueries({ templates }: Services, orgId: string): TemplateQueries {
  return {
    templates: {
      queryKey: [orgId, 'templates'],
      subscribe: (observer) => templates.subscribeToTemplates(orgId, observer),
    },
    getDeliveries: (filter) => ({
      queryKey: [orgId, 'templateDeliveries', filter],
      subscribe: (observer) => templates.subscribeToDeliveries(orgId, filter, observer),
    }),
  };
}
