// Takes away the parts of Node's Intl that a phone's JavaScript engine does not have.

const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;

globalThis.Intl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales };
