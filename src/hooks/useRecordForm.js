import { KINDS } from '@cradlenote/core/kinds.js';
import { changedFields } from '@cradlenote/core/merging.js';
import { toInstant } from '@cradlenote/core/time.js';
import { useState } from 'react';
import { useServices } from '../context/ServicesContext.js';
import { useNow } from './useNow.js';

/**
 * The parent's changes over `base`, which is a stored record or the start of a new one. Only what
 * they changed is saved, so a field that the partner edits meanwhile stays edited.
 */
export const useRecordForm = (kind, base, { context, firstChanges = {} } = {}) => {
  const { blank, check, together } = KINDS[kind];
  const [changes, setChanges] = useState(firstChanges);
  // For each changed field, `base` as it was at that field's first change.
  const [basesByField, setBasesByField] = useState({});
  const now = Math.max(useNow(), useServices().clock.now());
  const record = { ...blank, ...base, ...changes };
  const { fields } = check(
    { ...record, updatedAt: toInstant(now), fieldStamps: {} },
    { now, ...context },
  );
  const changed = changedFields(kind, { ...blank, ...base }, changes);
  const companions = together.filter((group) => group.some((field) => changed.includes(field)));
  const saved = ['id', ...changed, ...companions.flat()];
  const isNew = !base.updatedAt;

  return {
    record,
    isNew,
    changed,
    isValid: !fields,
    patch: isNew ? record : Object.fromEntries(saved.map((field) => [field, record[field]])),
    change: (newValues) => {
      const newBases = Object.fromEntries(Object.keys(newValues).map((field) => [field, base]));
      setBasesByField((previous) => ({ ...newBases, ...previous }));
      setChanges((previous) => ({ ...previous, ...newValues }));
    },
    /** Returns the value that another device saved to `field` while this form was editing it. */
    getConflictingValue: (field) =>
      changed.includes(field) && base[field] !== basesByField[field]?.[field] ? base[field] : null,
    /** A field that is still empty and untouched is not scolded. */
    errorOf: (field) =>
      field in changes || record[field] || fields?.[field]?.code === 'incomplete'
        ? fields?.[field]?.message
        : undefined,
  };
};

/** The props that bind a control to one field of a record form. */
export const bind = (form, field) => ({
  value: form.record[field],
  error: form.errorOf(field),
  onChange: (value) => form.change({ [field]: value }),
});

/** The same for a text field, where no text is null. */
export const bindText = (form, field) => ({
  value: form.record[field] ?? '',
  error: form.errorOf(field),
  conflictingText: form.getConflictingValue(field),
  onChangeText: (text) => form.change({ [field]: text.trim() ? text : null }),
});
