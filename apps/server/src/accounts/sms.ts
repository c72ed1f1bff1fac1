export interface SmsSender {
  send(message: { to: string; text: string }): Promise<void>;
}

const TIMEOUT_MS = 8000;

/** Posts `{ to, text }` as JSON to the operator's gateway. */
export const smsGateway = (url: string, token?: string): SmsSender => ({
  async send(message) {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(message),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}.`);
  },
});
