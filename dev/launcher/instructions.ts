import { FUNCTIONS_PATH } from '../backend/functionsRuntime';
import { LOOPBACK_HOST } from '../backend/loopbackEnvironment';
import { DEMO_OWNER_EMAIL } from '../seed/seedDemoCompany';
import { DEMO_STAFF_EMAIL } from '../seed/seedStaffMember';
import { AUTH_PORT, EXPO_PORT, FIRESTORE_PORT, HOST_PORT } from './ports';

const HOST_URL = `http://${LOOPBACK_HOST}:${HOST_PORT}`;
const AGENT_PATH = `${FUNCTIONS_PATH}/handleAgentRequest`;

export const BACKEND_INSTRUCTIONS = `
The Boothline backend is ready. Ctrl-C stops it and saves its data.

  Host       ${HOST_URL}
  Auth       ${LOOPBACK_HOST}:${AUTH_PORT}
  Firestore  ${LOOPBACK_HOST}:${FIRESTORE_PORT}
  Console    ${HOST_URL}/dev/
  Agent      ${HOST_URL}${AGENT_PATH}
`;

export function getAppInstructions(lanAddress: string | undefined): string {
  const phoneInstruction = lanAddress
    ? `Scan the QR code below. Anyone who can reach ${lanAddress} can read this data.`
    : 'Run "npm run dev:lan" instead, and scan its QR code.';
  return `
Boothline is ready. Ctrl-C stops it and saves its data.

  Browser  http://localhost:${EXPO_PORT}
  Phone    ${phoneInstruction}
  Sign in  ${DEMO_OWNER_EMAIL} or ${DEMO_STAFF_EMAIL}. The code appears here.
  Console  ${HOST_URL}/dev/ shows mail and controls the simulated booths.
  Agent    A real booth's server address is http://${lanAddress ?? LOOPBACK_HOST}:${HOST_PORT}${AGENT_PATH}
`;
}
