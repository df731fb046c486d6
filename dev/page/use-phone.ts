import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { Controls, FromPhone, ToPhone } from '../controls';
import { accounts, demoPassword, type Person } from '../demo/company';
import { useAction } from './requests';

interface Notice {
  title: string;
  body: string;
  taskId?: string;
}

interface PhoneHandle {
  /** Null while nobody is signed in, and undefined until the app has started. */
  employeeId: string | null | undefined;
  notice: Notice | null;
  signIn: (person: Person) => void;
  openNotice: () => void;
}

const noticeMs = 8000;

/** Talks to the phone in a frame. */
export function usePhone(
  frameRef: RefObject<HTMLIFrameElement | null>,
  controls: Controls,
  onSignedIn: (person: Person) => void,
): PhoneHandle {
  const [employeeId, setEmployeeId] = useState<string | null>();
  const [notice, setNotice] = useState<Notice | null>(null);
  const firstTryRef = useRef<Person>(null);
  const release = useAction('release');

  const tell = (message: ToPhone): void => frameRef.current?.contentWindow?.postMessage(message, '*');
  const tellSignIn = ({ employeeCode }: Person): void =>
    tell({ kind: 'sign_in', employeeCode, password: demoPassword });

  /** The account may be bound to another browser, or have a new password. A block may be any colleague's. */
  async function tryAgain(reason: string): Promise<void> {
    const person = firstTryRef.current;
    firstTryRef.current = null;
    if (!person || reason === 'unreachable') {
      const body = controls.airplaneMode
        ? 'Turn airplane mode off first.'
        : `The reason given is "${reason}".`;
      setNotice({ title: 'Could not sign in', body });
      return;
    }
    const holders =
      reason === 'device_blocked' ? accounts.filter(({ role }) => role === person.role) : [person];
    await Promise.allSettled(holders.map(({ id }) => release.mutateAsync({ employeeId: id })));
    tellSignIn(person);
  }

  const tellControls = useEffectEvent(() => tell({ kind: 'controls', controls }));
  useEffect(() => tellControls(), [controls]);

  const hear = useEffectEvent(({ source, data }: MessageEvent<FromPhone>) => {
    if (source !== frameRef.current?.contentWindow) return;
    if (data.kind === 'started') tellControls();
    if (data.kind === 'notification') setNotice(data);
    if (data.kind === 'sign_in_failed') void tryAgain(data.reason);
    if (data.kind === 'session') {
      setEmployeeId(data.employeeId);
      const person = accounts.find(({ id }) => id === data.employeeId);
      if (person) onSignedIn(person);
    }
  });
  useEffect(() => {
    addEventListener('message', hear);
    return () => removeEventListener('message', hear);
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => setNotice(null), noticeMs);
    return () => clearTimeout(timer);
  }, [notice]);

  return {
    employeeId,
    notice,
    signIn(person) {
      firstTryRef.current = person;
      tellSignIn(person);
    },
    openNotice() {
      if (notice?.taskId) tell({ kind: 'open_task', taskId: notice.taskId });
      setNotice(null);
    },
  };
}
