let serverUrl = '';

/** Called once at start-up, before the first request. */
export function setServerUrl(url: string): void {
  serverUrl = url.replace(/\/+$/, '');
}

/** Returns the absolute URL of a server path such as `/terms`. A URL with a scheme is unchanged. */
export function resolveServerUrl(path: string): string {
  return path.startsWith('/') ? serverUrl + path : path;
}
