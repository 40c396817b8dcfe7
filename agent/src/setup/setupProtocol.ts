import type { AgentStatus } from '../createAgent';

/** The response of `GET /api/status` and of each accepted form. */
export interface SetupStatus extends AgentStatus {
  agentVersion: string;
  defaultServerUrl: string;
  softwarePath: string | null;
  isAutostartEnabled: boolean;
  hasAutomaticLogon: boolean;
  isKeepingAwake: boolean;
}

/** The operator's text for each refused field, by name. The key `form` concerns the whole form. */
export type FormErrors = Record<string, string>;

/** The response of a refused form. */
export interface FormRefusal {
  errors: FormErrors;
}
