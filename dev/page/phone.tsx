import type { Role } from '@emt/domain';
import { languageNames } from '@emt/i18n';
import { useRef, type ReactNode } from 'react';
import { defaultControls, type Controls } from '../controls';
import { accounts, type Person } from '../demo/company';
import { usePhone } from './use-phone';

interface PhoneProps {
  role: Role;
  port: number;
  /** Whoever was last signed in on it. */
  holder: Person;
  onHolder: (person: Person) => void;
  controls?: Controls;
  children?: ReactNode;
}

const titles: Record<Role, string> = { technician: 'Technician', supervisor: 'Supervisor' };

export function Phone({
  role,
  port,
  holder,
  onHolder,
  controls = defaultControls,
  children,
}: PhoneProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const { employeeId, notice, signIn, openNotice } = usePhone(frameRef, controls, onHolder);
  const choices = accounts.filter((person) => person.role === role || person === holder);

  return (
    <section className={`phone ${role}`} aria-label={titles[role]}>
      <div className="bar">
        <h2>{titles[role]}</h2>
        {employeeId === null && (
          <button className="main" onClick={() => signIn(holder)}>
            Sign in as {holder.name.split(' ')[0]}
          </button>
        )}
        {employeeId && choices.length > 1 && (
          <select
            aria-label="Signed in as"
            value={holder.id}
            onChange={({ target }) => signIn(choices[target.selectedIndex] ?? holder)}
          >
            {choices.map(({ id, name, language }) => (
              <option key={id} value={id}>
                {name} · {languageNames[language]}
              </option>
            ))}
          </select>
        )}
        {children}
      </div>
      <div className="bezel">
        <iframe
          ref={frameRef}
          title={`${titles[role]}'s phone`}
          src={`//${location.hostname}:${port}/`}
          allow="autoplay; fullscreen"
        />
        {notice && (
          <button className="notice" dir="auto" onClick={openNotice}>
            <strong>{notice.title}</strong> {notice.body}
          </button>
        )}
      </div>
    </section>
  );
}
