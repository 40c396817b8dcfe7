/** Returns null if the agent cannot be reached or refuses the request. */
export async function postToAgent(route: string, body: object = {}): Promise<Response | null> {
  const response = await fetch(`/api/${route}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  }).catch(() => null);
  return response?.ok ? response : null;
}
