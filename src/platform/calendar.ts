import type { ComponentType } from 'react';

export interface CalendarProps {
  value: Date;
  onChange: (day: Date) => void;
  scheme: 'light' | 'dark';
  accent: string;
}

/** The phone's date picker: a dialog of the system's, or a view that the app must hold. */
export type Calendar =
  | { open(props: Pick<CalendarProps, 'value' | 'onChange'>): void }
  | { View: ComponentType<CalendarProps> };
