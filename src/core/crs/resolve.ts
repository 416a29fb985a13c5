import type { Crs } from './crs';
import { datumByCode } from './datum';
import { completeCrs, type Datum, type Unit, type Where } from './definition';
import { GEOGRAPHIC } from './methods';
import { readableName } from './names';
import { findSystem, matchSystem, type System } from './table';

/** A system as a file spells it out. A part that could not be understood is null. */
interface CrsParts {
  name?: string;
  datum: Datum | null;
  projection: string | null;
  unit: Unit | null;
}

const MAX_NAME_LENGTH = 80;

export function crsFromSystem(system: System, where?: Where): Crs | null {
  const datum = datumByCode(system.datumCode);
  return datum && completeCrs({ ...system, datum }, where);
}

/** Null for a code that is unknown, or whose system cannot be placed rightly. */
export function crsFromCode(code: string | number, where?: Where): Crs | null {
  const system = findSystem(code);
  return system && crsFromSystem(system, where);
}

/** Takes the code and the name of the table's system where the parts add up to one. */
export function crsFromParts(parts: CrsParts, where?: Where): Crs | null {
  const { datum, projection, unit } = parts;
  if (!datum || !projection || !unit) return null;
  const usualMeridianDeg = datumByCode(datum.code ?? NaN)?.meridianDeg ?? NaN;
  const usual = Math.abs(usualMeridianDeg - datum.meridianDeg) < 1e-6;
  const system = datum.code && usual ? matchSystem(datum.code, projection, unit) : null;
  if (system) return crsFromSystem(system, where);
  let name = readableName(parts.name ?? '').slice(0, MAX_NAME_LENGTH);
  if (/^(unknown|unnamed|$)/i.test(name)) {
    name = projection === GEOGRAPHIC ? datum.name : `${datum.name} / custom projection`;
  }
  return completeCrs({ code: null, name, datum, projection, unit }, where);
}
