import type { Language } from '@emt/domain';

type Forms<Category extends Intl.LDMLPluralRule> = Readonly<Record<Category, string>>;

/** A message that takes `count`, with every plural form that its language has. */
type Counted = Readonly<
  Record<Exclude<Language, 'ar'>, Forms<'one' | 'other'>> & { ar: Forms<Intl.LDMLPluralRule> }
>;

/** A message holds all four languages side by side, so a missing translation fails the type check. */
export type Message = Readonly<Record<Language, string>> | Counted;

export type Messages<Key extends string = string> = Readonly<Record<Key, Message>>;

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

/** The values that a message needs, read off its English text. */
export type ValuesFor<M extends Message> = M extends Counted
  ? [values: { count: number } & Record<Exclude<Placeholders<M['en']['other']>, 'count'>, string | number>]
  : [Placeholders<M['en']>] extends [never]
    ? []
    : [values: Record<Placeholders<M['en']>, string | number>];
