import { useEffect, useState, type ReactElement } from 'react';
import { signInAs } from './actions';
import { attempt, fold, Section } from './controls';
import { askDesk } from './desk';
import type { Login } from './deskTypes';

export function Logins(): ReactElement {
  const [logins, setLogins] = useState<Login[]>([]);
  useEffect(() => void attempt(() => askDesk<Login[]>('logins').then(setLogins)), []);

  return (
    <Section title="Test logins">
      {logins.map((login) => (
        <button
          key={login.email}
          className="login"
          aria-label={`Use the login of ${login.name}`}
          title={`${login.email} / ${login.password}`}
          onClick={() => attempt(() => signInAs(login).then(fold))}
        >
          <img src={login.avatarUrl} alt="" />
          <span>
            <strong>{login.name}</strong>
            <small>{login.note}</small>
          </span>
        </button>
      ))}
    </Section>
  );
}
