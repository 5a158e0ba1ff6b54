/** Options for `setValue` that treat the value as if the user had typed it. */
export const AS_USER_EDIT = { shouldDirty: true, shouldValidate: true };

/** `resetOptions` with which only untouched fields follow a stored change, such as one by sync. */
export const KEEP_USER_EDITS = { keepDirtyValues: true, keepErrors: true };
