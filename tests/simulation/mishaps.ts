/** What happens to a simulated driver. */
import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { oneOf } from './world';

const newSecret = () => ({ tokenSecret: randomBytes(32).toString('hex') });

export const MISHAPS = {
  signal: ({ phone }, { on }) => phone.setSignal(on),
  wait: (_van, { pick }) => sleep(pick % 40),
  killApp: ({ phone }) => phone.relaunch(),
  restartServer: (_van, { expireTokens }, server) =>
    server.restart(expireTokens ? newSecret() : {}),
  badLink({ phone }, { faults }) {
    let requests = 0;
    phone.link.faultFor = () => oneOf(faults, requests++);
  },
  drift({ phone }, { minutes }) {
    phone.clockSkewMs = minutes * 60_000;
  },
  async expireSignIn({ driver }, _step, server) {
    await server.database.rows(
      'DELETE FROM refresh_tokens WHERE login_id = (SELECT id FROM logins WHERE email = $1)',
      [driver.email],
    );
    await server.restart(newSecret());
  },
  cancelRun: ({ runs }, { pick }, { database }) =>
    database.rows("UPDATE runs SET status = 'cancelled' WHERE id = $1 AND status <> 'completed'", [
      oneOf(runs, pick).id,
    ]),
  reply: ({ driver }, { pick }, { database }) =>
    database.rows(
      `INSERT INTO messages (conversation_id, sender_id, body)
       SELECT id, contact_id, $2 FROM conversations
       WHERE driver_id = $1 AND contact_id IN (SELECT id FROM contacts WHERE role = 'dairy')`,
      [driver.id, `Reply ${pick}`],
    ),
};
