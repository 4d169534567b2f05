export const APPEARANCE_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };
