import {
  generateLayout,
  getTemplateSize,
  type Template,
  type TemplateDelivery,
} from '@boothline/domain';

import type { DocumentMap, WithId } from '../../../src/services/subscription';
import type { TemplateService } from '../../../src/services/templates/templateService';
import { createFakeFileStore, type FileContent } from '../fakeFileStore';
import { FakeSource } from './fakeSource';

/** An Ivory strip with three photos. */
export function createTemplate(fields: Partial<WithId<Template>> = {}): WithId<Template> {
  const layout =
    fields.layout ??
    generateLayout({
      slotLayoutId: 'strip3',
      styleId: 'ivory',
      title: 'Just married',
      subtitle: '12 June 2027',
    });
  return {
    id: 'template1',
    orgId: 'org1',
    name: 'Garden strip',
    size: getTemplateSize(layout.format),
    layout,
    revision: 1,
    draftId: 'earlierDraft',
    previewKey: 'organizations/org1/templates/renders/preview.jpg',
    overlay: { key: 'organizations/org1/templates/renders/overlay.png', sha256: '0'.repeat(64) },
    sheet: null,
    objectKeys: [],
    source: 'own',
    shopItemId: null,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...fields,
  };
}

/** The template callables and the phone's files, in memory. */
export function createFakeTemplateServices(initialTemplates: WithId<Template>[] = []) {
  const templates = new FakeSource<DocumentMap<Template>>(
    Object.fromEntries(initialTemplates.map((template) => [template.id, template])),
  );
  const templateDeliveries = new FakeSource<WithId<TemplateDelivery>[]>([]);
  const files = new Map<string, FileContent>();

  const service: TemplateService = {
    subscribeToTemplates: (_orgId, observer) => templates.subscribe(observer),
    subscribeToDeliveries: (_orgId, { field, value }, observer) =>
      templateDeliveries.select(
        (all) => all.filter((delivery) => delivery[field] === value),
        observer,
      ),
    saveTemplate: jest.fn(async ({ id, draftId, baseRevision, name, layout }) => {
      const stored = templates.data[id];
      const isChanged = stored && stored.revision !== baseRevision && stored.draftId !== draftId;
      const isDeleted = !stored && baseRevision > 0;
      const conflict = isChanged ? 'changed' : isDeleted ? 'deleted' : null;
      const templateId = conflict ? draftId : id;
      const revision = (templates.data[templateId]?.revision ?? 0) + 1;
      const template = createTemplate({ id: templateId, draftId, revision, name, layout } as never);
      templates.emit({ ...templates.data, [templateId]: template });
      return { templateId, revision, conflict } as const;
    }),
    deleteTemplate: jest.fn(async (templateId) =>
      templates.emit(
        Object.fromEntries(Object.entries(templates.data).filter(([id]) => id !== templateId)),
      ),
    ),
    sendTemplate: jest.fn(async ({ templateId, boothIds, sendId }) =>
      templateDeliveries.emit(
        boothIds.map((boothId: string) => ({
          id: `${sendId}-${boothId}`,
          templateId,
          templateName: templates.data[templateId].name,
          boothId,
          sendId,
          status: 'queued',
          failure: null,
          errorText: null,
          createdBy: 'user1',
          createdAt: Date.now(),
          updatedAt: Date.now(),
        })),
      ),
    ),
    uploadImage: jest.fn(async () => {}),
    downloadImage: jest.fn(async () => new Uint8Array(3)),
  };

  return {
    sources: { templates, templateDeliveries },
    services: {
      templates: service,
      fileStore: createFakeFileStore(files, (path) => `file:///${path}`),
    },
    files,
  };
}
