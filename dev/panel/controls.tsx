import type { ReactNode } from 'react';
import { type StoreApi, useStore } from 'zustand';

export function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Line({ label, children }: { label: string; children: ReactNode }) {
  return (
    <div className="line" role="group" aria-label={label}>
      <span>{label}</span>
      <div>{children}</div>
    </div>
  );
}

interface Knob<State, Name> {
  knobs: StoreApi<State>;
  name: Name;
  label: string;
}

function useKnob<State, Name extends keyof State>({ knobs, name }: Knob<State, Name>) {
  const set = (value: unknown) => knobs.setState((state) => ({ ...state, [name]: value }));
  return [useStore(knobs, (state) => state[name]), set] as const;
}

export function Choice<State, Name extends keyof State>({
  options,
  ...knob
}: Knob<State, Name> & { options: State[Name][] }) {
  const [value, set] = useKnob(knob);
  return (
    <Line label={knob.label}>
      {options.map((option) => (
        <button key={String(option)} aria-pressed={option === value} onClick={() => set(option)}>
          {typeof option === 'boolean' ? (option ? 'on' : 'off') : String(option)}
        </button>
      ))}
    </Line>
  );
}

interface Range {
  unit: string;
  min?: number;
  max: number;
  step?: number;
}

export function Slider<State>({
  unit,
  min = 0,
  max,
  step,
  ...knob
}: Knob<State, keyof State> & Range) {
  const [value, set] = useKnob(knob);
  return (
    <Line label={knob.label}>
      <input
        type="range"
        aria-label={knob.label}
        {...{ min, max, step }}
        value={Number(value)}
        onChange={(event) => set(event.target.valueAsNumber)}
      />
      <output>{`${String(value)}${unit}`}</output>
    </Line>
  );
}
