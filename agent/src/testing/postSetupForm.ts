/** Posts `fields` as the setup page does, and returns the response body. */
export async function postSetupForm(url: string, fields: object) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Origin: new URL(url).origin },
    body: JSON.stringify(fields),
  });
  return response.json();
}
