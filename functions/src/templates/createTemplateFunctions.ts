import type { TemplateResponses } from '@boothline/domain';
import type { CallableOptions, HttpsFunction } from 'firebase-functions/https';

import type { Dependencies } from '../dependencies';
import { defineCallable } from '../requests/defineCallable';
import { deleteTemplate } from './deleteTemplate';
import { saveTemplate } from './saveTemplate';
import { sendTemplate } from './sendTemplate';
import { createTemplateImageUpload, getTemplateUrls } from './templateObjects';

/** For a callable that renders: the largest layout's images take several hundred MB. */
export const RENDER_OPTIONS: CallableOptions = { cpu: 2, memory: '2GiB', concurrency: 2 };

/** Returns the Cloud Functions of templates, keyed by their deployed names. */
export function createTemplateFunctions(
  dependencies: Dependencies,
): Record<keyof TemplateResponses, HttpsFunction> {
  return {
    saveTemplate: defineCallable(dependencies, 'saveTemplate', saveTemplate, RENDER_OPTIONS),
    deleteTemplate: defineCallable(dependencies, 'deleteTemplate', deleteTemplate),
    sendTemplate: defineCallable(dependencies, 'sendTemplate', sendTemplate),
    createTemplateImageUpload: defineCallable(
      dependencies,
      'createTemplateImageUpload',
      createTemplateImageUpload,
    ),
    getTemplateUrls: defineCallable(dependencies, 'getTemplateUrls', getTemplateUrls),
  };
}
