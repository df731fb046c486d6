/** The colours that the system shows before the app runs: on its icon and its splash screen. */
export const brand = { petrol: '#075566', indicator: '#0C2A32', lit: '#BFF1FA' };
