/** Sets several values of `form` as edits by the user, so they count as unsaved and are validated. */
export function setFormValues(form, values) {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name, value, { shouldDirty: true });
  }
  form.trigger(
    Object.keys(values).filter(name => values[name] !== '' || form.getFieldState(name).invalid),
  );
}
