import type { MessageKey } from '@emt/i18n';
import { template, type Team } from '../../support/company';
import type { TestGateway } from '../../support/gateway';
import { expect, type Phone } from '../support';

/** A phone with the things that a technician does on a visit. */
export function technicianWith(phone: Phone) {
  const { page, t, language } = phone;
  const say = t as (key: MessageKey, values?: Record<string, string | number>) => string;
  const labelOf = (itemKey: string) => template.items.find(({ key }) => key === itemKey)!.label[language];
  const named = (name: string) => page.getByRole('button', { name }).first();
  const tap = (key: MessageKey) => phone.button(key).last().click();
  const entry = (itemKey: string) => page.getByRole('textbox', { name: labelOf(itemKey) });

  async function tick(itemKey: string, answer: boolean) {
    const radio = page
      .getByRole('radiogroup', { name: labelOf(itemKey) })
      .getByRole('radio', { name: t(`answer.${answer}`) });
    await radio.click();
    await expect(radio).toBeChecked();
  }

  async function scan(code: string) {
    await phone.camera.showCode(code);
    await tap('step.scan');
  }

  async function photograph(key: MessageKey = 'media.take.photo') {
    await tap(key);
    await phone.camera.showScene();
    await tap('camera.shutter');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  async function fillChecklist(lining = '7.5') {
    await tick('alarm', true);
    await entry('lining').fill(lining);
  }

  return {
    ...phone,
    named,
    /** The bottom button, where a row has the same name. */
    tap,
    entry,
    tick,
    scan,
    photograph,
    fillChecklist,
    row: (key: MessageKey) => named(say(key)),
    sees: (text: string) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
    async arrive() {
      await tap('step.check_in');
      await tap('step.start');
    },
    /** From a started visit of one elevator to submitted, by the bottom button alone. */
    async finish(qrCode: string) {
      await scan(qrCode);
      await photograph();
      await tap('step.checklist');
      await fillChecklist();
      await tap('step.after');
      await photograph();
      await tap('step.check_out');
      await tap('step.report');
      await tap('preview.submit');
      await expect(phone.text('visit.submitted')).toBeVisible();
    },
  };
}

export type Technician = ReturnType<typeof technicianWith>;

/** Pushes more elevators to the team's site, numbered from 1. */
export async function addElevators({ erp }: TestGateway, { liftA }: Team, count: number) {
  const elevators = Array.from({ length: count }, (_, index) => {
    const id = `${liftA.id}-${index + 1}`;
    return { ...liftA, id, qrCode: `QR-${id}`, label: `Lift ${index + 1}` };
  });
  await erp.save('elevators', elevators);
  return elevators;
}
