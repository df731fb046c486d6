import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { defaultControls, type Controls } from '../controls';
import { company, people, sites } from '../demo/company';
import { Colors } from './colors';
import { Inbox } from './inbox';
import { Panel } from './panel';
import { Phone } from './phone';
import { usePageState } from './requests';
import type { PageState } from './state';

const steps = [
  'Sign both in',
  'Turn airplane mode on',
  `Open ${sites.yasmin.name} and follow the big button`,
  'Reconnect, and approve',
];

/** They outlast a reload, so that one can be tried in airplane mode. */
const keptControls = (): Controls =>
  (JSON.parse(sessionStorage.getItem('controls') ?? 'null') as Controls | null) ?? defaultControls;

function Bench({ ports, messages, whatsApp }: PageState): ReactNode {
  const [controls, setControls] = useState(keptControls);
  useEffect(() => sessionStorage.setItem('controls', JSON.stringify(controls)), [controls]);
  const [technician, setTechnician] = useState(people.tariq);
  const [supervisor, setSupervisor] = useState(people.salma);
  const [atDesk, setAtDesk] = useState(false);
  return (
    <main className={atDesk ? 'at-desk' : undefined}>
      <Panel technician={technician} controls={controls} onChange={setControls} />
      <Phone
        role="technician"
        port={ports.technician}
        holder={technician}
        onHolder={setTechnician}
        controls={controls}
      />
      <Phone role="supervisor" port={ports.supervisor} holder={supervisor} onHolder={setSupervisor}>
        <button onClick={() => setAtDesk(!atDesk)}>{atDesk ? 'Back to two phones' : 'At a desk'}</button>
      </Phone>
      <Inbox messages={messages} whatsApp={whatsApp} />
    </main>
  );
}

function Page(): ReactNode {
  const { data: state, isError } = usePageState();
  return (
    <>
      <header>
        <h1>
          Elevator Maintenance Technician <small>{company.name}, a demo</small>
        </h1>
        {isError ? (
          <p role="alert">The dev server has stopped. Start it again with npm run dev.</p>
        ) : (
          <ol aria-label="A visit in two minutes">
            {steps.map((step) => (
              <li key={step}>{step}</li>
            ))}
          </ol>
        )}
      </header>
      {state && <Bench key={state.demoId} {...state} />}
    </>
  );
}

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <QueryClientProvider client={new QueryClient()}>
    <Colors />
    <Page />
  </QueryClientProvider>,
);
