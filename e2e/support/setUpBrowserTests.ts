import { configureTestJvm } from '../../dev/testing/configureTestJvm';
import exportPreview from './exportPreview';

/** The Playwright global setup. */
export default async function setUpBrowserTests() {
  configureTestJvm();
  await exportPreview({ minify: false });
}
