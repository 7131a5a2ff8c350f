/**
 * Returns the fields of `edited` that differ from `baseline`. A form applies only these to the
 * stored record, so that an untouched field keeps its value exactly, also where the form shows it
 * rounded or another device changed it meanwhile. A cleared field is present as undefined.
 */
export function pickChangedFields<Fields extends object>(
  baseline: Fields,
  edited: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in { ...baseline, ...edited }) {
    if (edited[key] !== baseline[key]) changedFields[key] = edited[key];
  }
  return changedFields;
}
