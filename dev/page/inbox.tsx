import { directionOf } from '@emt/i18n';
import type { ReactNode } from 'react';
import { company, people, sites } from '../demo/company';
import { Choice } from './choice';
import { useAction } from './requests';
import type { Message, PageState } from './state';

const names = new Map([
  [company.managementNumber, 'Management'],
  ...[...Object.values(people), ...Object.values(sites)].map(
    ({ whatsappNumber, name }) => [whatsappNumber, name] as const,
  ),
]);

const time = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone: company.timeZone });

function Bubble({ id, to, language, text, atMs, pdfName }: Message): ReactNode {
  return (
    <li>
      <div className="recipient">
        <strong>
          To <bdi>{names.get(to) ?? to}</bdi>
        </strong>
        <time>{time.format(atMs)}</time>
      </div>
      {pdfName && (
        <a href={`/messages/${id}/${encodeURIComponent(pdfName)}`} target="_blank">
          {pdfName}
        </a>
      )}
      <div className="text" lang={language} dir={directionOf(language)}>
        {text}
      </div>
    </li>
  );
}

export function Inbox({ messages, whatsApp }: Pick<PageState, 'messages' | 'whatsApp'>): ReactNode {
  const setMode = useAction('whatsapp');
  return (
    <section className="inbox" aria-label="WhatsApp">
      <div className="bar">
        <h2>WhatsApp stand-in</h2>
        <span className="indicator">{messages.length}</span>
      </div>
      <div className="plate">
        <ol tabIndex={0} aria-label="Messages">
          {messages.map((message) => (
            <Bubble key={message.id} {...message} />
          ))}
          {messages.length === 0 && (
            <li className="empty">
              No messages yet. Start a task, and management and the client hear of it here.
            </li>
          )}
        </ol>
        <div className="field">
          <Choice
            legend="Meta is"
            labels={{ working: 'Working', throttling: 'Throttling', failing: 'Failing' }}
            value={whatsApp}
            onChange={(mode) => setMode.mutate({ mode })}
          />
        </div>
      </div>
    </section>
  );
}
