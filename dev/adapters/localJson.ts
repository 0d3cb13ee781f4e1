export function readJson<Value>(key: string): Value | null {
  return JSON.parse(localStorage.getItem(key) ?? 'null') as Value | null;
}

export function writeJson(key: string, value: unknown): Promise<void> {
  localStorage.setItem(key, JSON.stringify(value));
  return Promise.resolve();
}
