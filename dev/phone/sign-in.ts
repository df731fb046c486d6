import type { Client } from '@emt/client';
import type { PageLink } from './page-link';

/** Lets the dev page sign someone in, and keeps it told of who that is. */
export function signInFromPage(client: Client, { tell, listen }: PageLink): void {
  listen((message) => {
    if (message.kind !== 'sign_in') return;
    void client.signIn(message.employeeCode, message.password).then((result) => {
      if (!result.ok) tell({ kind: 'sign_in_failed', reason: result.reason });
    });
  });

  function tellSession(): void {
    const session = client.session.get();
    tell({ kind: 'session', employeeId: session.state === 'active' ? session.employee.id : null });
  }
  client.session.subscribe(tellSession);
  // The app itself shows why it cannot start.
  client.start().then(tellSession, () => undefined);
}
