const FILE_URI_PATTERN = /^(content|file):/i;

/** Maps the URI of an "Open with" request to the Import screen. Other links stay as they are. */
export function redirectSystemPath({ path }: { path: string }): string {
  return FILE_URI_PATTERN.test(path) ? `/import?uri=${encodeUriParameter(path)}` : path;
}

/**
 * Percent-encodes with `~` in place of `%`. expo-router decodes a parameter more than once, which
 * would turn the `%2F` in a document id into a path separator.
 */
function encodeUriParameter(uri: string): string {
  return encodeURIComponent(uri).replaceAll('~', '%7E').replaceAll('%', '~');
}

/** Leaves a parameter that `redirectSystemPath` did not encode as it is. */
export function decodeUriParameter(parameter: string): string {
  try {
    return decodeURIComponent(parameter.replaceAll('~', '%'));
  } catch {
    return parameter;
  }
}
